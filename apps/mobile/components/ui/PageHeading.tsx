import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/tokens';

import { AppText } from './AppText';

interface PageHeadingProps {
  title: string;
  message: string;
  isCentered?: boolean;
}

export function PageHeading({ title, message, isCentered }: PageHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="title" isCentered={isCentered}>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered={isCentered}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.xs },
});
