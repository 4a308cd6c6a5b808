import { millisecondsInMinute } from 'date-fns/constants';

const getRealTime = Date.now;

afterEach(() => {
  Date.now = getRealTime;
});

/** Moves the clock without running timers, as time in the background does on a phone. */
export function advanceClock(minutes: number): void {
  Date.now = () => getRealTime() + minutes * millisecondsInMinute;
}
