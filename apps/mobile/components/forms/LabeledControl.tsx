import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ErrorText } from '@/components/ui/ErrorText';
import { space } from '@/theme/tokens';

interface LabeledControlProps {
  label: string;
  value?: string;
  errorMessage?: string;
  children: ReactNode;
}

export function LabeledControl({
  label,
  value,
  errorMessage,
  children,
}: LabeledControlProps): ReactNode {
  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <AppText>{label}</AppText>
        {value !== undefined && <AppText color="textSecondary">{value}</AppText>}
      </View>
      {children}
      <ErrorText message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs, paddingHorizontal: space.m, paddingVertical: space.s },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.s,
  },
});
