import { setPlatform } from '@/test-support/set-platform';

import { addCalendarEvent } from './add-calendar-event';

const EVENT = {
  title: 'Playbow meetup',
  location: 'Riverside Dog Run',
  startDate: new Date('2030-05-01T10:00:00Z'),
  endDate: new Date('2030-05-01T11:00:00Z'),
};

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));
const { createEventInCalendarAsync, requestCalendarPermissionsAsync } =
  jest.requireMock<Record<keyof typeof import('expo-calendar/legacy'), jest.Mock>>(
    'expo-calendar/legacy',
  );

beforeEach(() => jest.clearAllMocks());

test('opens the editor with the event', async () => {
  setPlatform('ios', '16.7');
  requestCalendarPermissionsAsync.mockResolvedValue({ granted: true });

  await addCalendarEvent(EVENT);

  expect(createEventInCalendarAsync).toHaveBeenCalledWith(EVENT);
});

test('reports a refused permission on iOS 16', async () => {
  setPlatform('ios', '16.7');
  requestCalendarPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await addCalendarEvent(EVENT)).toBe('denied');
});

test.each([
  ['ios', '17.0'],
  ['android', 34],
] as const)('requests no permission on %s %s', async (name, version) => {
  setPlatform(name, version);

  await addCalendarEvent(EVENT);

  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});
