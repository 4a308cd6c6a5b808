import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { StyleSheet, type TextInputProps, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { AppTextInput } from '@/components/ui/AppTextInput';
import { ErrorText } from '@/components/ui/ErrorText';
import type { TextValidator } from '@/lib/forms/validators';
import { size, space } from '@/theme/tokens';

interface TextFieldProps<Values extends FieldValues> extends TextInputProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  validate: TextValidator;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  validate,
  ...inputProps
}: TextFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules: { validate } });

  return (
    <View style={[styles.field, error && styles.invalidField]}>
      <View style={inputProps.multiline ? styles.stackedLayout : styles.inlineLayout}>
        <AppText aria-hidden style={styles.label}>
          {label}
        </AppText>
        <AppTextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          style={inputProps.multiline ? styles.multilineInput : styles.input}
          {...inputProps}
        />
      </View>
      <ErrorText message={error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: space.m },
  invalidField: { paddingBottom: space.s },
  inlineLayout: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.s,
  },
  stackedLayout: { paddingTop: space.s },
  label: { minWidth: 80 },
  input: { flex: 1, minWidth: 120, minHeight: size.button },
  multilineInput: { minHeight: 88, paddingVertical: space.xs, verticalAlign: 'top' },
});
