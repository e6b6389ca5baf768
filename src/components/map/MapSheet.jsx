import BottomSheet from '@gorhom/bottom-sheet';
import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../config/theme';
import PressableArea from '../common/PressableArea';

export const SHEET_INDEX = { collapsed: 0, half: 1, expanded: 2 };

const SNAP_POINTS = [84, 280, '100%'];

// The library hands no props of ours to the handle.
const HandleContext = createContext(null);

/** The padding of the map under a sheet at `index`. Expanding the sheet leaves the map where it is. */
export function getSheetInset(index) {
  return SNAP_POINTS[Math.min(index, SHEET_INDEX.half)];
}

/** The draggable sheet over a map. Its content scrolls in a BottomSheetScrollView or BottomSheetFlatList. */
export default function MapSheet({ index, onChange, topInset, children }) {
  const { colors, shadows } = useTheme();
  const sheetRef = useRef(null);
  // The library overwrites its own position during render when its `index` prop changes, so that prop stays constant.
  const [initialIndex] = useState(index);

  useEffect(() => {
    sheetRef.current.snapToIndex(index);
  }, [index]);

  return (
    <HandleContext value={{ index, onChange }}>
      <BottomSheet
        // As one accessible element, the sheet would hide its content from VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        ref={sheetRef}
        index={initialIndex}
        onChange={onChange}
        snapPoints={SNAP_POINTS}
        topInset={topInset}
        animateOnMount={false}
        enableDynamicSizing={false}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        backgroundStyle={[styles.background, shadows.bar, { backgroundColor: colors.surface }]}
      >
        {children}
      </BottomSheet>
    </HandleContext>
  );
}

// The library's own background and handle announce themselves in English, as sliders without a value.
function SheetBackground({ style }) {
  return <View style={style} />;
}

/** Also a button: the content scrolls only in the expanded sheet, and a screen reader cannot drag. */
function SheetHandle() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { index, onChange } = useContext(HandleContext);
  const isExpanded = index === SHEET_INDEX.expanded;
  return (
    <PressableArea
      aria-label={t(isExpanded ? 'map.collapseSheet' : 'map.expandSheet')}
      onPress={() => onChange(isExpanded ? SHEET_INDEX.half : SHEET_INDEX.expanded)}
      style={styles.handle}
    >
      <View style={[styles.grip, { backgroundColor: colors.outlineVariant }]} />
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    pointerEvents: 'none',
  },
  handle: { height: SPACING.xl, alignItems: 'center', justifyContent: 'center' },
  grip: { width: 40, height: 4, borderRadius: RADIUS.pill },
});
