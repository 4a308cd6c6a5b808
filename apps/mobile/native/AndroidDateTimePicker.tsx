import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import type { DateTimePickerProps } from '@/lib/adapters';
import { formatDay, formatTime } from '@/lib/i18n/format-time';

/** Android has one dialog for the date and one for the time. Each keeps the other part of `value`. */
export function AndroidDateTimePicker({
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimePickerProps): ReactNode {
  function openDialog(mode: 'date' | 'time'): void {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => onChange(date),
    });
  }

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="calendar-outline"
        label={formatDay(value)}
        onPress={() => openDialog('date')}
      />
      <Button
        variant="secondary"
        icon="time-outline"
        label={formatTime(value)}
        onPress={() => openDialog('time')}
      />
    </ButtonRow>
  );
}
