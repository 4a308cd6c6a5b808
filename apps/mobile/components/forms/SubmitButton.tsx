import type { ComponentProps, ReactNode } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import type { SubmitForm } from '@/hooks/forms/use-submit-form';
import { space } from '@/theme/tokens';

interface SubmitButtonProps<Values extends FieldValues> extends Omit<
  ComponentProps<typeof Button>,
  'onPress'
> {
  form: SubmitForm<Values>;
  /** For a form whose invalid fields can be scrolled out of view. */
  mentionsFieldErrors?: boolean;
}

/** Shows why the last attempt failed. Pressing it again is the retry. */
export function SubmitButton<Values extends FieldValues>({
  form,
  mentionsFieldErrors = false,
  ...buttonProps
}: SubmitButtonProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const hasHiddenErrors = mentionsFieldErrors && Object.keys(errors).length > 0;

  return (
    <View style={styles.container}>
      <ErrorText
        message={errors.root?.message ?? (hasHiddenErrors ? t('forms.checkFields') : undefined)}
        isCentered
      />
      <Button onPress={form.submit} isPending={isSubmitting} {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: space.xs },
});
