import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/app/use-action';
import { useRemainingMs } from '@/hooks/app/use-now';
import { formatCountdown } from '@/lib/i18n/format-time';

const RESEND_DELAY_MS = 30_000;

function computeResendTime(): number {
  return Date.now() + RESEND_DELAY_MS;
}

export function ResendCodeButton({ onResend }: { onResend: () => Promise<void> }): ReactNode {
  const { t } = useTranslation();
  const [resendTime, setResendTime] = useState(computeResendTime);
  const remainingMs = useRemainingMs(resendTime);
  const resend = useAction(async () => {
    await onResend();
    setResendTime(computeResendTime());
  });

  return (
    <Button
      variant="plain"
      label={
        remainingMs > 0
          ? t('signIn.resendIn', { countdown: formatCountdown(remainingMs) })
          : t('signIn.resend')
      }
      isDisabled={remainingMs > 0}
      isPending={resend.isPending}
      onPress={resend.run}
    />
  );
}
