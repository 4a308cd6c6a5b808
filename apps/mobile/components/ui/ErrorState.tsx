import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { hasCode, NetworkError } from '@/lib/api/errors';
import { formatError } from '@/lib/i18n/format-error';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();

  if (hasCode(error, 'not_found')) return <NotFoundState />;
  return (
    <EmptyState
      icon={error instanceof NetworkError ? 'cloud-offline' : 'alert'}
      title={t('errors.loadTitle')}
      message={formatError(error)}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

export function NotFoundState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <EmptyState icon="leaf" title={t('errors.notFound')}>
      {navigation.canGoBack() && (
        <Button label={t('common.goBack')} onPress={() => navigation.goBack()} />
      )}
    </EmptyState>
  );
}
