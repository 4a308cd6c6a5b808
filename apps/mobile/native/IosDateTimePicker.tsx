import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePalette } from '@/hooks/app/use-palette';
import type { DateTimePickerProps } from '@/lib/adapters';

export function IosDateTimePicker({ label, onChange, ...dates }: DateTimePickerProps): ReactNode {
  const palette = usePalette();

  return (
    <DateTimePicker
      {...dates}
      mode="datetime"
      display="compact"
      accessibilityLabel={label}
      accentColor={palette.accentText}
      onValueChange={(_event, date) => onChange(date)}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'flex-start' },
});
