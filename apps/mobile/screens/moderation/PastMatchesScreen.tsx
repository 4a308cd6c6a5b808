import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SafetyTipsButton } from '@/components/safety/SafetyTipsButton';
import { Button } from '@/components/ui/Button';
import { PagedCardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { useReportOwner } from '@/hooks/moderation/use-moderation-actions';
import { usePastMatchesQuery } from '@/hooks/moderation/use-moderation-records';
import { formatDay } from '@/lib/i18n/format-time';
import type { Schemas } from '@/types/api';

export function PastMatchesScreen(): ReactNode {
  const { t } = useTranslation();
  const pastMatchesQuery = usePastMatchesQuery();

  return (
    <PagedCardList
      query={pastMatchesQuery}
      getKey={({ matchId, userId }) => `${matchId}:${userId}`}
      renderRow={(pastMatch) => <PastMatchRow pastMatch={pastMatch} />}
      emptyState={
        <EmptyState
          icon="flag"
          title={t('moderation.noPastMatchesTitle')}
          message={t('moderation.noPastMatchesMessage')}
        >
          <SafetyTipsButton />
        </EmptyState>
      }
    />
  );
}

function PastMatchRow({ pastMatch }: { pastMatch: Schemas['PastMatch'] }): ReactNode {
  const { t } = useTranslation();
  const reportOwner = useReportOwner({ id: pastMatch.userId, name: pastMatch.name });

  return (
    <Row
      title={pastMatch.name}
      subtitle={t('moderation.matchedOn', { day: formatDay(pastMatch.matchedAt) })}
      trailing={
        <Button
          variant="plain"
          shape="compact"
          label={t('moderation.report')}
          isPending={reportOwner.isPending}
          onPress={reportOwner.run}
        />
      }
    />
  );
}
