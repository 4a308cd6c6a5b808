import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useSession } from '@/hooks/app/contexts';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import type { OwnerReference } from '@/types/api';

export function OwnerMenuButton({ owner: { id, name } }: { owner: OwnerReference }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { userId } = useSession();

  if (id === userId) return null;
  return (
    <IconButton
      icon="ellipsis-horizontal"
      color="textSecondary"
      label={t('moderation.reportOrBlock', { name })}
      onPress={() => navigation.navigate('OwnerMenu', { id, name })}
    />
  );
}
