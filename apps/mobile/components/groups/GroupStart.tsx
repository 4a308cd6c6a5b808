import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CodeField } from '@/components/forms/CodeField';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Illustration } from '@/components/ui/Illustration';
import { PageHeading } from '@/components/ui/PageHeading';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useAction } from '@/hooks/app/use-action';
import { useSubmitForm } from '@/hooks/forms/use-submit-form';
import { useGroupSessionActions } from '@/hooks/groups/use-group-session';
import { normalizeGroupCode } from '@/lib/forms/codes';
import { space } from '@/theme/tokens';

/** With `linkedCode`, from an invitation link, it offers only to join. */
export function GroupStart({ linkedCode = '' }: { linkedCode?: string }): ReactNode {
  const { t } = useTranslation();
  const { createSession, joinSession } = useGroupSessionActions();
  const inviteFriend = useAction(createSession);
  const form = useSubmitForm<{ code: string }>(
    { code: normalizeGroupCode(linkedCode) },
    ({ code }) => joinSession(code),
  );

  return (
    <ScrollScreen>
      <Illustration icon="people" />
      <PageHeading title={t('group.startTitle')} message={t('group.explanation')} isCentered />
      {linkedCode === '' && (
        <Button
          label={t('group.invite')}
          isPending={inviteFriend.isPending}
          onPress={inviteFriend.run}
        />
      )}
      <View style={styles.joinForm}>
        <AppText role="heading" variant="sectionLabel" color="textSecondary" isCentered>
          {t('group.enterCode')}
        </AppText>
        <CodeField
          form={form}
          label={t('group.code')}
          normalize={normalizeGroupCode}
          autoCapitalize="characters"
          autoComplete="off"
        />
        <SubmitButton
          form={form}
          variant={linkedCode === '' ? 'secondary' : 'primary'}
          label={t('group.join')}
        />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  joinForm: { gap: space.s },
});
