import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { CodeCells } from '@/components/ui/CodeCells';
import { ErrorText } from '@/components/ui/ErrorText';
import type { SubmitForm } from '@/hooks/forms/use-submit-form';
import { CODE_LENGTH } from '@/lib/forms/codes';
import { space } from '@/theme/tokens';

interface CodeFieldProps extends TextInputProps {
  form: SubmitForm<{ code: string }>;
  label: string;
  normalize: (text: string) => string;
}

/** Cells over one transparent input. The last character submits the form. */
export function CodeField({ form, label, normalize, ...inputProps }: CodeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control: form.control,
    name: 'code',
    rules: { validate: (code) => code.length === CODE_LENGTH || t('forms.incompleteCode') },
  });

  function changeCode(text: string): void {
    // Typing or pasting after a complete code, such as a refused one, starts a new code.
    const addedCode =
      field.value.length === CODE_LENGTH && text.startsWith(field.value)
        ? normalize(text.slice(CODE_LENGTH))
        : '';
    const code = addedCode || normalize(text);
    field.onChange(code);
    if (code.length === CODE_LENGTH && code !== field.value) form.submit();
  }

  return (
    <View style={styles.field}>
      <View>
        <CodeCells code={field.value} activeIndex={field.value.length} />
        <TextInput
          aria-label={label}
          autoCorrect={false}
          caretHidden
          value={field.value}
          onChangeText={changeCode}
          style={[StyleSheet.absoluteFill, styles.input]}
          {...inputProps}
        />
      </View>
      <ErrorText message={fieldState.error?.message} isCentered />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  // iOS sends no touches to a view whose opacity is 0.01 or less, which would prevent pasting.
  input: { opacity: 0.02, color: 'transparent' },
});
