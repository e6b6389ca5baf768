import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import ButtonRow from '../../components/common/ButtonRow';
import ThemedText from '../../components/common/ThemedText';
import DetailLayout from '../../components/layout/DetailLayout';
import NavigateButton from '../../components/map/NavigateButton';
import CarRouteSections from '../../components/routes/CarRouteSections';
import JourneyTimeline from '../../components/routes/JourneyTimeline';
import OptionHeadline from '../../components/routes/OptionHeadline';
import RouteMap from '../../components/routes/RouteMap';
import SaveRouteButton from '../../components/routes/SaveRouteButton';
import { SPACING } from '../../config/theme';
import useAddressLabel from '../../hooks/useAddressLabel';
import usePlatform from '../../hooks/usePlatform';
import { getNavigationTarget, listRides } from '../../utils/routeOption';

/** Params: a RouteOption as `option`, and its ends `from` and `to` as `{ lat, lng, label }`. */
export default function RouteDetailScreen({ route }) {
  const { t } = useTranslation();
  const { map } = usePlatform();
  const { option } = route.params;
  const from = useAddressLabel(route.params.from);
  const to = useAddressLabel(route.params.to);

  const footer = (
    <ButtonRow>
      <SaveRouteButton option={option} from={from} to={to} />
      <NavigateButton {...getNavigationTarget(option)} />
    </ButtonRow>
  );

  return (
    <DetailLayout title={t(`routes.modes.${option.mode}`)} isScrollable={false} footer={footer}>
      {map.isAvailable && (
        <View style={styles.map}>
          <RouteMap legs={option.legs} from={from} to={to} />
        </View>
      )}
      <ScrollView contentContainerStyle={styles.content}>
        <OptionHeadline option={option} />
        <JourneyTimeline option={option} from={from} to={to} />
        {option.mode === 'car' && <CarRouteSections option={option} />}
        {listRides(option).length > 0 && (
          <ThemedText variant="secondary" color="onSurfaceVariant" isCentered>
            {t('routes.option.timetableNote')}
          </ThemedText>
        )}
      </ScrollView>
    </DetailLayout>
  );
}

const styles = StyleSheet.create({
  map: { height: '36%', minHeight: 200, overflow: 'hidden' },
  content: { padding: SPACING.page, gap: SPACING.md },
});
