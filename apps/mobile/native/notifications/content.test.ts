import { setPlatform } from '@/test-support/set-platform';
import type { PushPayload } from '@/types/api';

import { buildNotification, readDelivery } from './content';

const MESSAGE: PushPayload = {
  id: 'push-1',
  kind: 'message',
  title: '<b>Miso</b>',
  body: 'Ball & stick\nat 5?',
  targetId: 'match-1',
};

jest.mock('@notifee/react-native');

describe('on Android', () => {
  beforeEach(() => setPlatform('android', 34));

  test("escapes HTML in a user's text", () => {
    expect(buildNotification(MESSAGE)).toMatchObject({
      title: '&lt;b&gt;Miso&lt;/b&gt;',
      body: 'Ball &amp; stick<br>at 5?',
      android: { style: { text: 'Ball &amp; stick<br>at 5?' } },
    });
  });

  test('carries the payload unescaped', () => {
    expect(readDelivery(buildNotification(MESSAGE))?.payload).toEqual(MESSAGE);
  });

  test("uses the category's channel", () => {
    expect(buildNotification(MESSAGE).android?.channelId).toBe('messages');
  });

  test('sets no text style for an empty body', () => {
    expect(buildNotification({ ...MESSAGE, body: '' }).android).not.toHaveProperty('style');
  });
});

describe('on iOS', () => {
  beforeEach(() => setPlatform('ios', '18.0'));

  test("leaves a user's text unchanged", () => {
    expect(buildNotification(MESSAGE)).toMatchObject({ title: MESSAGE.title, body: MESSAGE.body });
  });

  test.each([
    ['check_in_missed', 'timeSensitive'],
    ['check_in_prompt', 'timeSensitive'],
    ['message', 'active'],
  ] as const)('the interruption level of %s is %s', (kind, expected) => {
    expect(buildNotification({ ...MESSAGE, kind }).ios?.interruptionLevel).toBe(expected);
  });
});
