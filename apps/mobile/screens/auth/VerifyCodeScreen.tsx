import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ResendCodeButton } from '@/components/auth/ResendCodeButton';
import { CodeField } from '@/components/forms/CodeField';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { Button } from '@/components/ui/Button';
import { PageHeading } from '@/components/ui/PageHeading';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useEmailSignIn } from '@/hooks/auth/use-sign-in';
import { useSubmitForm } from '@/hooks/forms/use-submit-form';
import { normalizeSignInCode } from '@/lib/forms/codes';
import { space } from '@/theme/tokens';
import type { ScreenProps } from '@/types/navigation';

export function VerifyCodeScreen({ navigation, route }: ScreenProps<'VerifyCode'>): ReactNode {
  const { t } = useTranslation();
  const { email } = route.params;
  const { requestCode, verifyCode } = useEmailSignIn();
  const form = useSubmitForm<{ code: string }>({ code: '' }, ({ code }) => verifyCode(email, code));

  async function resendCode(): Promise<void> {
    await requestCode(email);
    form.setValue('code', '');
  }

  return (
    <ScrollScreen contentStyle={styles.content}>
      <PageHeading title={t('signIn.checkEmail')} message={t('signIn.codeSent', { email })} />
      <CodeField
        form={form}
        label={t('signIn.code')}
        normalize={normalizeSignInCode}
        autoFocus
        autoComplete="one-time-code"
        keyboardType="number-pad"
      />
      <View>
        <SubmitButton form={form} label={t('signIn.signIn')} />
        <ResendCodeButton onResend={resendCode} />
        <Button
          variant="plain"
          label={t('signIn.changeAddress')}
          onPress={() => navigation.goBack()}
        />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.xl },
});
