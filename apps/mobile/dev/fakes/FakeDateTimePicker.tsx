import type { ReactNode } from 'react';
import { TextInput } from 'react-native';

import type { DateTimePickerProps } from '@/lib/adapters';

/** Takes an ISO 8601 time as text. */
export function FakeDateTimePicker({ label, value, onChange }: DateTimePickerProps): ReactNode {
  return (
    <TextInput
      aria-label={label}
      value={value.toISOString()}
      onChangeText={(text) => onChange(new Date(text))}
    />
  );
}
