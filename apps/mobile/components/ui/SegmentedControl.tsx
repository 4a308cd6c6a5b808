import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { boxShadow, cornerRadius, space } from '@/theme/tokens';

import { AppText } from './AppText';
import { Surface } from './Surface';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: Segment<Value>[];
  selectedValues: Value[];
  onPress: (value: Value) => void;
  allowsMultiple?: boolean;
}

export function SegmentedControl<Value>({
  label,
  segments,
  selectedValues,
  onPress,
  allowsMultiple = false,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <Surface
      role={allowsMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      color="controlBackground"
      style={styles.track}
    >
      {segments.map((segment) => {
        const isSelected = selectedValues.includes(segment.value);
        return (
          <Touchable
            key={segment.label}
            role={allowsMultiple ? 'checkbox' : 'radio'}
            aria-checked={isSelected}
            onPress={() => onPress(segment.value)}
            color={isSelected ? 'selectedControlBackground' : undefined}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText variant={isSelected ? 'smallStrong' : 'small'} isCentered>
              {segment.label}
            </AppText>
          </Touchable>
        );
      })}
    </Surface>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: cornerRadius.cell + 2,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xxs,
    borderRadius: cornerRadius.cell,
  },
  selectedSegment: { boxShadow: boxShadow.control },
});
