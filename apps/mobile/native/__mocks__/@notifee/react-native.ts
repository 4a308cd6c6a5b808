/** Jest loads this in place of the package, which throws on import without its native module. */
export const AlarmType = { SET_AND_ALLOW_WHILE_IDLE: 1, SET_EXACT_AND_ALLOW_WHILE_IDLE: 3 };
export const AndroidImportance = { DEFAULT: 3, HIGH: 4 };
export const AndroidNotificationSetting = { DISABLED: 0, ENABLED: 1 };
export const AndroidStyle = { BIGTEXT: 1 };
export const AuthorizationStatus = { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1, PROVISIONAL: 2 };
export const EventType = { DISMISSED: 0, PRESS: 1 };
export const TriggerType = { TIMESTAMP: 0 };

export default {
  cancelAllNotifications: jest.fn(),
  createChannel: jest.fn(),
  createTriggerNotification: jest.fn(),
  displayNotification: jest.fn(),
  getInitialNotification: jest.fn().mockResolvedValue(null),
  getNotificationSettings: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
  requestPermission: jest.fn(),
};
