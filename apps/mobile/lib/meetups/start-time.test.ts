import { addMinutes } from 'date-fns/addMinutes';

import { validateStartTime } from './start-time';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [29, 'Pick a time at least 30 minutes ahead.'],
  [30, true],
  [30 * 24 * 60, true],
  [30 * 24 * 60 + 1, 'Pick a time at most 30 days ahead.'],
])('a start %i minutes ahead gives %j', (minutes, expected) => {
  expect(validateStartTime(addMinutes(Date.now(), minutes))).toBe(expected);
});
