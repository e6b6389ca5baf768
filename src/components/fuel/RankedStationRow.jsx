import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, TONES } from '../../config/theme';
import useDistanceText from '../../hooks/useDistanceText';
import usePriceAge from '../../hooks/usePriceAge';
import ListRow from '../common/ListRow';
import OpeningStateText from '../common/OpeningStateText';
import ThemedText from '../common/ThemedText';
import SourcedPrice from './SourcedPrice';

/** A RankedFuelStation at `rank`, counted from 1. It opens the station. `distanceText` replaces the distance from the user. */
export default function RankedStationRow({ station, rank, distanceText }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const userDistanceText = useDistanceText(station);
  const shownDistanceText = distanceText ?? userDistanceText;
  const { id: stationId, name, price } = station;
  const { isStale, ageText } = usePriceAge(price);
  const freshTone = rank === 1 ? TONES.success : TONES.primary;
  const { color, background } = isStale ? TONES.neutral : freshTone;

  return (
    <ListRow
      leading={
        <View style={[styles.rank, { backgroundColor: colors[background] }]}>
          <ThemedText variant="secondary" color={color} isBold>
            {rank}
          </ThemedText>
        </View>
      }
      title={name}
      subtitle={
        <>
          {shownDistanceText && `${shownDistanceText} · `}
          <OpeningStateText state={station} isShort />
          {` · ${ageText}`}
        </>
      }
      trailing={<SourcedPrice price={price} isStale={isStale} isBest={rank === 1} />}
      onPress={() => navigation.navigate('FuelStation', { stationId, fuelType: price.fuelType, rank })}
    />
  );
}

const styles = StyleSheet.create({
  rank: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
