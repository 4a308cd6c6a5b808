import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OwnerRow } from '@/components/profile/OwnerRow';
import { Button } from '@/components/ui/Button';
import { PagedCardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { Section, SectionTitle } from '@/components/ui/Section';
import { useAction } from '@/hooks/app/use-action';
import { useCloseScreen } from '@/hooks/app/use-stack-navigation';
import { useContactCandidatesQuery, useContactChanges } from '@/hooks/safety/use-contacts';
import type { OwnerSummary } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

export function AddSafetyContactScreen({ navigation }: ScreenProps<'AddSafetyContact'>): ReactNode {
  const { t } = useTranslation();
  const candidatesQuery = useContactCandidatesQuery();

  const header = (
    <>
      <Section>
        <Row
          icon="mail"
          title={t('contacts.addByEmail')}
          subtitle={t('contacts.noAppNeeded')}
          onPress={() => navigation.replace('AddEmailContact')}
        />
      </Section>
      <SectionTitle title={t('contacts.candidates')} />
    </>
  );

  return (
    <PagedCardList
      query={candidatesQuery}
      getKey={(owner) => owner.id}
      renderRow={(owner) => <CandidateRow owner={owner} />}
      header={header}
      emptyState={
        <EmptyState
          icon="people"
          title={t('contacts.noCandidatesTitle')}
          message={t('contacts.noCandidatesMessage')}
        />
      }
    />
  );
}

function CandidateRow({ owner }: { owner: OwnerSummary }): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { addOwner } = useContactChanges();
  const addContact = useAction(() => addOwner(owner.id).then(closeScreen));

  return (
    <OwnerRow
      owner={owner}
      trailing={
        <Button
          variant="plain"
          shape="compact"
          label={t('common.add')}
          isPending={addContact.isPending}
          onPress={addContact.run}
        />
      }
    />
  );
}
