/** From Android 14, an alarm can be an hour late unless the user allows "Alarms & reminders". */
import notifee, { AndroidNotificationSetting } from '@notifee/react-native';

import { i18n } from '@/lib/i18n';
import { hasInstallationFlag, setInstallationFlag } from '@/native/installation-flags';
import { showDialog } from '@/native/show-dialog';

/** Always true on iOS. */
export async function canScheduleExactAlarms(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

/** Offers the system setting once per installation, without waiting for the user's answer. */
export async function offerExactAlarmsOnce(): Promise<void> {
  if (await hasInstallationFlag('exactAlarmsOffered')) return;
  await setInstallationFlag('exactAlarmsOffered');
  void offerAlarmSettings();
}

async function offerAlarmSettings(): Promise<void> {
  const shouldOpen = await showDialog({
    title: i18n.t('permissions.exactAlarmsTitle'),
    message: i18n.t('permissions.exactAlarmsNeeded'),
    options: [{ label: i18n.t('permissions.openSettings'), value: true }],
    dismissLabel: i18n.t('common.notNow'),
  });
  if (shouldOpen) await notifee.openAlarmPermissionSettings();
}
