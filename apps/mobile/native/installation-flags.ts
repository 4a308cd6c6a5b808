/** Facts about this installation. They outlive a sign-out, and are deleted with the app. */
import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'installation.';

type FlagName = 'notificationPermissionAnswered' | 'exactAlarmsOffered' | `secureItem.${string}`;

export async function hasInstallationFlag(name: FlagName): Promise<boolean> {
  return (await AsyncStorage.getItem(KEY_PREFIX + name)) !== null;
}

export function setInstallationFlag(name: FlagName): Promise<void> {
  return AsyncStorage.setItem(KEY_PREFIX + name, 'true');
}

export function isInstallationFlagKey(key: string): boolean {
  return key.startsWith(KEY_PREFIX);
}
