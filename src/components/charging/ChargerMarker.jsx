import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../config/theme';
import useChargerTexts from '../../hooks/useChargerTexts';
import usePlatform from '../../hooks/usePlatform';
import { isFastCharger } from '../../utils/chargers';
import { joinDetails } from '../../utils/text';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';

function ChargerMarker({ item, isSelected, onSelect }) {
  const { colors, dark } = useTheme();
  const { MapMarker } = usePlatform().map;
  const { title, powerText } = useChargerTexts(item);
  const backgroundColor = isFastCharger(item) ? colors.success : colors.primary;
  return (
    <MapMarker
      position={item}
      accessibilityLabel={joinDetails(title, powerText)}
      onPress={onSelect && (() => onSelect(item.id))}
      contentKey={`${powerText} ${isSelected} ${dark}`}
      zIndex={isSelected ? 3 : 1}
    >
      <View
        style={[
          styles.pill,
          isSelected && styles.selectedPill,
          { backgroundColor, borderColor: colors.white },
        ]}
      >
        <ThemedIcon name="lightning-bolt" size={isSelected ? 20 : 16} color="onPrimary" />
        {powerText && (
          <ThemedText
            variant={isSelected ? 'rowTitle' : 'tag'}
            color="onPrimary"
            isBold
            allowFontScaling={false}
          >
            {powerText}
          </ThemedText>
        )}
      </View>
    </MapMarker>
  );
}

export default memo(ChargerMarker);

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    height: 30,
    paddingHorizontal: 6,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
  },
  selectedPill: { height: 40, paddingHorizontal: 10 },
});
