import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/components/forms/SubmitButton';
import { OwnerFields } from '@/components/profile/OwnerFields';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useModalForm } from '@/hooks/forms/use-modal-form';
import { useProfile, useSaveProfile } from '@/hooks/profile/use-profile';
import { getOwnerFormValues, type OwnerFormValues } from '@/lib/profile/owner-form';

export function OwnerEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const saveProfile = useSaveProfile();
  const form = useModalForm<OwnerFormValues>(getOwnerFormValues(profile), saveProfile);

  return (
    <ScrollScreen
      footer={<SubmitButton form={form} label={t('common.save')} mentionsFieldErrors />}
    >
      <OwnerFields control={form.control} />
    </ScrollScreen>
  );
}
