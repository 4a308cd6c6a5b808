import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import type { ReactNode } from 'react';

import { usePalette } from '@/hooks/app/use-palette';
import type { DateTimePickerProps } from '@/lib/adapters';
import { cornerRadius, space } from '@/theme/tokens';

function formatInputValue(date: Date): string {
  return lightFormat(date, "yyyy-MM-dd'T'HH:mm");
}

export function BrowserDateTimePicker({
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimePickerProps): ReactNode {
  const palette = usePalette();

  return (
    <input
      type="datetime-local"
      aria-label={label}
      defaultValue={formatInputValue(value)}
      min={formatInputValue(minimumDate)}
      max={formatInputValue(maximumDate)}
      onChange={(event) => {
        const date = new Date(event.target.value);
        if (isValid(date)) onChange(date);
      }}
      style={{
        padding: space.s,
        border: 0,
        borderRadius: cornerRadius.cell,
        background: palette.controlBackground,
        colorScheme: 'light dark',
        font: '17px system-ui',
      }}
    />
  );
}
