import BottomSheet from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../config/theme';

/** The draggable sheet over a map. Its content scrolls in a BottomSheetScrollView or BottomSheetFlatList. */
export default function MapSheet(sheetProps) {
  const { colors, shadows } = useTheme();
  return (
    <BottomSheet
      // As one accessible element, the sheet would hide its content from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animateOnMount={false}
      enableDynamicSizing={false}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      backgroundStyle={[styles.background, shadows.bar, { backgroundColor: colors.surface }]}
      {...sheetProps}
    />
  );
}

// The library's own background and handle announce themselves in English, as sliders without a value.
function SheetBackground({ style }) {
  return <View style={style} />;
}

function SheetHandle() {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.outlineVariant }]} />;
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    pointerEvents: 'none',
  },
  handle: { alignSelf: 'center', width: 40, height: 4, marginVertical: 8, borderRadius: RADIUS.pill },
});
