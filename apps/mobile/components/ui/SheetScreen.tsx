import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCloseScreen } from '@/hooks/app/use-stack-navigation';
import { cornerRadius, durationMs, space } from '@/theme/tokens';

import { AppText } from './AppText';
import { CloseButton } from './CloseButton';
import { Surface } from './Surface';

/** The content of a transparent modal route, so Android's back button closes the sheet too. */
export function SheetScreen({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  const insets = useSafeAreaInsets();
  const closeSheet = useCloseScreen();
  const [screenHeight, setScreenHeight] = useState<number>();
  // Android keeps the keyboard of the screen beneath a transparent modal open.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View
      style={styles.screen}
      onLayout={({ nativeEvent }) => setScreenHeight(nativeEvent.layout.height)}
    >
      <BottomSheet
        // The library's default makes the whole sheet one element for a screen reader.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        // A pan on the content would compete with a slider inside it.
        enableContentPanningGesture={false}
        // The library misplaces a full-height sheet if its `topInset` changes during a resize.
        maxDynamicContentSize={screenHeight && screenHeight - insets.top - space.l}
        animationConfigs={{ duration: durationMs.long }}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
        onClose={closeSheet}
      >
        <BottomSheetScrollView contentContainerStyle={styles.content}>
          <View style={styles.header}>
            <AppText role="heading" variant="heading" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            <CloseButton />
          </View>
          {children}
          <View style={{ height: insets.bottom }} />
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <Surface color="sheetBackground" style={[style, styles.background]} />;
}

function Handle(): ReactNode {
  return <Surface color="separator" style={styles.handle} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  background: { borderTopLeftRadius: cornerRadius.sheet, borderTopRightRadius: cornerRadius.sheet },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginVertical: 10,
    borderRadius: cornerRadius.round,
  },
  content: { gap: space.m, paddingHorizontal: space.m },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  title: { flex: 1 },
});
