import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { type PermissionName, usePermission } from '@/hooks/app/use-permission';

export function PermissionRow({ name, icon }: { name: PermissionName; icon: IconName }): ReactNode {
  const { t } = useTranslation();
  const { state, requestChange } = usePermission(name);

  return (
    <Row
      icon={icon}
      iconColor={state === 'granted' ? 'accentText' : 'warningText'}
      title={t(`permissions.names.${name}`)}
      value={state && t(`permissions.states.${state}`)}
      onPress={requestChange}
    />
  );
}
