import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';

import { CATEGORY_APPEARANCE } from '@/components/notifications/category-appearance';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import {
  type NotificationSettings,
  useNotificationSettingsQuery,
  useSaveNotificationSetting,
} from '@/hooks/notifications/use-notification-settings';

const SETTING_NAMES: (keyof NotificationSettings)[] = [
  'matches',
  'messages',
  'meetups',
  'nearbyLive',
];

export function NotificationToggles(): ReactNode {
  const { t } = useTranslation();
  const settingsQuery = useNotificationSettingsQuery();

  return (
    <QueryBoundary query={settingsQuery}>
      {(settings) => (
        <Section title={t('notifications.title')} footer={t('settings.safetyAlertsNote')}>
          {SETTING_NAMES.map((name) => (
            <ToggleRow key={name} name={name} isEnabled={settings[name]} />
          ))}
        </Section>
      )}
    </QueryBoundary>
  );
}

function ToggleRow({
  name,
  isEnabled,
}: {
  name: keyof NotificationSettings;
  isEnabled: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const [requestedValue, setRequestedValue] = useState(isEnabled);
  const saveSetting = useSaveNotificationSetting(name);
  const { icon, color } = CATEGORY_APPEARANCE[name];
  const title = t(`notifications.categories.${name}`);

  function changeSetting(value: boolean): void {
    setRequestedValue(value);
    saveSetting.run(value);
  }

  return (
    <Row
      icon={icon}
      iconColor={color}
      title={title}
      trailing={
        <Switch
          accessibilityLabel={title}
          value={saveSetting.isPending ? requestedValue : isEnabled}
          disabled={saveSetting.isPending}
          onValueChange={changeSetting}
        />
      }
    />
  );
}
