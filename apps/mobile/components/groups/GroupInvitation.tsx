import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { CodeCells } from '@/components/ui/CodeCells';
import { PageHeading } from '@/components/ui/PageHeading';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useAdapters } from '@/hooks/app/contexts';
import { useAction } from '@/hooks/app/use-action';
import { useRemainingMs } from '@/hooks/app/use-now';
import { buildGroupLink } from '@/lib/forms/codes';
import { formatCountdown } from '@/lib/i18n/format-time';
import type { GroupSession } from '@/types/api';

import { EndGroupSessionButton } from './EndGroupSessionButton';

export function GroupInvitation({ session }: { session: GroupSession }): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const { code } = session;
  const remainingMs = useRemainingMs(Date.parse(session.expiresAt));
  const shareCode = useAction(() =>
    sharing.shareText(t('group.invitationText', { code, link: buildGroupLink(code) })),
  );

  const footer = (
    <>
      <Button
        icon="share-outline"
        label={t('group.share')}
        isDisabled={remainingMs === 0}
        onPress={shareCode.run}
      />
      <EndGroupSessionButton sessionId={session.id} label={t('group.cancelInvitation')} />
    </>
  );

  return (
    <ScrollScreen footer={footer} contentStyle={{ justifyContent: 'center' }}>
      <PageHeading
        title={t('group.invitationTitle')}
        message={t('group.invitationMessage')}
        isCentered
      />
      <View
        accessible
        role="img"
        aria-label={t('group.spokenCode', { characters: [...code].join(' ') })}
      >
        <CodeCells code={code} />
      </View>
      <AppText
        role="timer"
        color="textSecondary"
        isCentered
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {remainingMs > 0
          ? t('group.validFor', { countdown: formatCountdown(remainingMs) })
          : t('group.invitationEnded')}
      </AppText>
    </ScrollScreen>
  );
}
