import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';

import type { PermissionState } from '@/lib/adapters';
import { hasInstallationFlag, setInstallationFlag } from '@/native/installation-flags';

/** Android 13. Earlier versions have no prompt, only a switch in the system settings. */
const FIRST_API_LEVEL_WITH_PROMPT = 33;

export async function getPermission(): Promise<PermissionState> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus !== AuthorizationStatus.DENIED) return 'granted';
  return (await isAndroidPromptUnanswered()) ? 'undetermined' : 'denied';
}

export async function requestPermission(): Promise<PermissionState> {
  await notifee.requestPermission();
  await setInstallationFlag('notificationPermissionAnswered');
  return getPermission();
}

/** Android reports DENIED both before the prompt and after a refusal. */
async function isAndroidPromptUnanswered(): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version < FIRST_API_LEVEL_WITH_PROMPT) return false;
  return !(await hasInstallationFlag('notificationPermissionAnswered'));
}
