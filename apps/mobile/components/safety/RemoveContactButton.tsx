import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useAction } from '@/hooks/app/use-action';
import { useDialogs } from '@/hooks/app/use-dialogs';

interface RemoveContactButtonProps {
  name: string;
  warning: string;
  onRemove: () => Promise<void>;
}

export function RemoveContactButton({
  name,
  warning,
  onRemove,
}: RemoveContactButtonProps): ReactNode {
  const { t } = useTranslation();
  const { confirmDestructiveAction } = useDialogs();
  const removal = useAction(async () => {
    const confirmation = {
      title: t('common.removeTitle', { name }),
      message: warning,
      confirmLabel: t('common.remove'),
    };
    if (await confirmDestructiveAction(confirmation)) await onRemove();
  });

  return (
    <IconButton
      icon="remove-circle"
      color="dangerText"
      label={t('contacts.remove', { name })}
      isDisabled={removal.isPending}
      onPress={removal.run}
    />
  );
}
