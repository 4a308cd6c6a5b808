import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { usePermission } from '@/hooks/app/use-permission';
import { useLocationQuery } from '@/hooks/location/use-location';
import type { Coordinates } from '@/types/api';

/** Renders `children` once the server has the user's position, and otherwise says what is missing. */
export function LocationGate({
  children,
}: {
  children: (position: Coordinates) => ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const permission = usePermission('location');
  const locationQuery = useLocationQuery();

  if (permission.state === 'denied' || permission.state === 'undetermined') {
    return (
      <EmptyState
        icon="location"
        title={t('location.neededTitle')}
        message={t('location.explanation')}
      >
        <Button
          label={t(permission.state === 'denied' ? 'permissions.openSettings' : 'location.allow')}
          onPress={permission.requestChange}
        />
      </EmptyState>
    );
  }
  return (
    <QueryBoundary query={locationQuery}>
      {(position) =>
        position ? (
          children(position)
        ) : (
          <EmptyState
            icon="navigate"
            title={t('location.noFixTitle')}
            message={t('location.noFix')}
          >
            <Button
              label={t('common.retry')}
              isPending={locationQuery.isFetching}
              onPress={locationQuery.refetch}
            />
          </EmptyState>
        )
      }
    </QueryBoundary>
  );
}
