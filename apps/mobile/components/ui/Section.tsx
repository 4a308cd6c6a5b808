import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { boxShadow, cornerRadius, space } from '@/theme/tokens';

import { AppText } from './AppText';
import { Separator } from './Separator';
import { Surface } from './Surface';

interface SectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A card of rows, with a separator between each two children. */
export function Section({ title, footer, children }: SectionProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);

  if (rows.length === 0) return null;
  return (
    <View style={styles.section}>
      {title !== undefined && <SectionTitle title={title} />}
      <Surface color="cardBackground" style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
      </Surface>
      {footer !== undefined && <SectionNote text={footer} />}
    </View>
  );
}

export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <AppText role="heading" variant="sectionLabel" color="textSecondary" style={styles.caption}>
      {title}
    </AppText>
  );
}

export function SectionNote({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="small" color="textSecondary" style={styles.caption}>
      {text}
    </AppText>
  );
}

/** Free-form content inside a Section. */
export function SectionBody({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.body}>{children}</View>;
}

const styles = StyleSheet.create({
  section: { gap: space.xs },
  card: { borderRadius: cornerRadius.card, boxShadow: boxShadow.card },
  caption: { paddingHorizontal: space.m },
  body: { gap: space.s, padding: space.m },
});
