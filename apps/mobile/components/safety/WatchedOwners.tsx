import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OwnerRow } from '@/components/profile/OwnerRow';
import { NextPageStatus } from '@/components/ui/NextPageStatus';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Section } from '@/components/ui/Section';
import { useContactChanges, useWatchedOwnersQuery } from '@/hooks/safety/use-contacts';

import { RemoveContactButton } from './RemoveContactButton';

export function WatchedOwners(): ReactNode {
  const { t } = useTranslation();
  const ownersQuery = useWatchedOwnersQuery();
  const { stopWatching } = useContactChanges();

  return (
    <QueryBoundary query={ownersQuery}>
      {(owners) => (
        <Section title={t('contacts.watchedOwners')}>
          {owners.map((owner) => (
            <OwnerRow
              key={owner.id}
              owner={owner}
              trailing={
                <RemoveContactButton
                  name={owner.name}
                  warning={t('contacts.optOutWarning')}
                  onRemove={() => stopWatching(owner.id)}
                />
              }
            />
          ))}
          {ownersQuery.hasNextPage && <NextPageStatus query={ownersQuery} />}
        </Section>
      )}
    </QueryBoundary>
  );
}
