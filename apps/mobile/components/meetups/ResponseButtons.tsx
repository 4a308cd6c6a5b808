import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useStatusActions } from '@/hooks/meetups/use-meetup-actions';
import type { Meetup } from '@/types/api';

export function ResponseButtons({ meetup }: { meetup: Meetup }): ReactNode {
  const { t } = useTranslation();
  const { accept, decline } = useStatusActions(meetup);

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        shape="compact"
        label={t('meetup.decline')}
        isPending={decline.isPending}
        isDisabled={accept.isPending}
        onPress={decline.run}
      />
      <Button
        variant="success"
        shape="compact"
        label={t('meetup.accept')}
        isPending={accept.isPending}
        isDisabled={decline.isPending}
        onPress={accept.run}
      />
    </ButtonRow>
  );
}
