import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OwnerRow } from '@/components/profile/OwnerRow';
import { EmailContactRow } from '@/components/safety/EmailContactRow';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { useShareLinkActions } from '@/hooks/meetups/use-meetup-actions';
import { useContactsQuery } from '@/hooks/safety/use-contacts';
import type { Meetup } from '@/types/api';

export function MeetupContactsSection({ meetup }: { meetup: Meetup }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { data: contacts } = useContactsQuery();
  const { share, revoke } = useShareLinkActions(meetup);
  const hasNoContacts = contacts?.owners.length === 0 && contacts.emailContacts.length === 0;

  return (
    <Section title={t('contacts.title')} footer={t('meetup.shareNote')}>
      {contacts?.owners.map((owner) => (
        <OwnerRow key={owner.id} owner={owner} />
      ))}
      {contacts?.emailContacts.map((contact) => (
        <EmailContactRow key={contact.id} contact={contact} />
      ))}
      <Row
        icon="shield-checkmark"
        iconColor={hasNoContacts ? 'warningText' : 'successText'}
        title={t(hasNoContacts ? 'contacts.add' : 'contacts.manage')}
        subtitle={hasNoContacts ? t('contacts.nobodyToAlert') : undefined}
        onPress={() => navigation.navigate('SafetyContacts')}
      />
      <Row
        kind="action"
        icon="share-outline"
        title={t('meetup.shareLink')}
        isPending={share.isPending}
        onPress={share.run}
      />
      {meetup.ownSafety?.isShared && (
        <Row
          kind="destructive"
          icon="unlink"
          title={t('meetup.revokeLink')}
          isPending={revoke.isPending}
          onPress={revoke.run}
        />
      )}
    </Section>
  );
}
