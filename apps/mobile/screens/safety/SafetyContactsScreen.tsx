import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OwnContacts } from '@/components/safety/OwnContacts';
import { WatchedOwners } from '@/components/safety/WatchedOwners';
import { AppText } from '@/components/ui/AppText';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useContactsQuery } from '@/hooks/safety/use-contacts';

export function SafetyContactsScreen(): ReactNode {
  const { t } = useTranslation();
  const contactsQuery = useContactsQuery();

  return (
    <QueryBoundary query={contactsQuery}>
      {(contacts) => (
        <ScrollScreen>
          <AppText variant="secondary" color="textSecondary">
            {t('contacts.explanation')}
          </AppText>
          <OwnContacts contacts={contacts} />
          <WatchedOwners />
        </ScrollScreen>
      )}
    </QueryBoundary>
  );
}
