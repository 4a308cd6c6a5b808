import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCloseScreen } from '@/hooks/app/use-stack-navigation';

import { IconButton } from './IconButton';

export function CloseButton(): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  return (
    <IconButton icon="close" color="textPrimary" label={t('common.close')} onPress={closeScreen} />
  );
}
