import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OwnerRow } from '@/components/profile/OwnerRow';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { useContactChanges } from '@/hooks/safety/use-contacts';
import type { Contacts } from '@/lib/safety/contacts';

import { EmailContactRow } from './EmailContactRow';
import { RemoveContactButton } from './RemoveContactButton';

export function OwnContacts({ contacts }: { contacts: Contacts }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { removeOwner, removeEmailContact } = useContactChanges();
  const warning = t('contacts.removeWarning');

  return (
    <>
      <Section title={t('contacts.onPlaybow')} footer={t('contacts.onPlaybowNote')}>
        {contacts.owners.map((owner) => (
          <OwnerRow
            key={owner.id}
            owner={owner}
            trailing={
              <RemoveContactButton
                name={owner.name}
                warning={warning}
                onRemove={() => removeOwner(owner.id)}
              />
            }
          />
        ))}
        <Row
          kind="action"
          icon="person-add"
          title={t('contacts.addOwner')}
          onPress={() => navigation.navigate('AddSafetyContact')}
        />
      </Section>
      <Section title={t('contacts.byEmail')} footer={t('contacts.byEmailNote')}>
        {contacts.emailContacts.map((contact) => (
          <EmailContactRow
            key={contact.id}
            contact={contact}
            trailing={
              <RemoveContactButton
                name={contact.name}
                warning={warning}
                onRemove={() => removeEmailContact(contact.id)}
              />
            }
          />
        ))}
        <Row
          kind="action"
          icon="mail"
          title={t('contacts.addByEmail')}
          onPress={() => navigation.navigate('AddEmailContact')}
        />
      </Section>
    </>
  );
}
