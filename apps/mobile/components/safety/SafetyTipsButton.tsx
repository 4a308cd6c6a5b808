import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';

export function SafetyTipsButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Button
      variant="plain"
      shape="compact"
      label={t('safetyTips.title')}
      onPress={() => navigation.navigate('SafetyTips')}
    />
  );
}
