import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/app/use-palette';
import { CODE_LENGTH } from '@/lib/forms/codes';
import { cornerRadius, space } from '@/theme/tokens';

import { AppText } from './AppText';
import { Surface } from './Surface';

interface CodeCellsProps {
  code: string;
  activeIndex?: number;
}

export function CodeCells({ code, activeIndex }: CodeCellsProps): ReactNode {
  const palette = usePalette();

  return (
    <View aria-hidden style={styles.cells}>
      {Array.from({ length: CODE_LENGTH }, (_, index) => (
        <Surface
          key={index}
          color="cardBackground"
          style={[
            styles.cell,
            { borderColor: index === activeIndex ? palette.accentText : palette.separator },
          ]}
        >
          <AppText variant="heading" allowFontScaling={false}>
            {code[index]}
          </AppText>
        </Surface>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', justifyContent: 'center', gap: space.xs },
  cell: {
    flex: 1,
    minWidth: 36,
    maxWidth: 48,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: cornerRadius.cell,
  },
});
