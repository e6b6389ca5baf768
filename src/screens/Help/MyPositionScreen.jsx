import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ActionButton from '../../components/common/ActionButton';
import ButtonRow from '../../components/common/ButtonRow';
import ListRow from '../../components/common/ListRow';
import LocationPrompt from '../../components/common/LocationPrompt';
import RowGroup from '../../components/common/RowGroup';
import SkeletonRows from '../../components/common/SkeletonRows';
import SurfaceCard from '../../components/common/SurfaceCard';
import ThemedText from '../../components/common/ThemedText';
import EmergencyNumberList from '../../components/help/EmergencyNumberList';
import DetailLayout from '../../components/layout/DetailLayout';
import { SPACING } from '../../config/theme';
import useCountryName from '../../hooks/useCountryName';
import useCurrentCountry from '../../hooks/useCurrentCountry';
import useCurrentPosition from '../../hooks/useCurrentPosition';
import useExternalApps from '../../hooks/useExternalApps';
import useFormatters from '../../hooks/useFormatters';
import usePositionLabel from '../../hooks/usePositionLabel';

function PositionReadout({ position }) {
  const { t } = useTranslation();
  const { formatCoordinates, formatDateTime, formatDistance } = useFormatters();
  const { address } = usePositionLabel(position);
  const countryName = useCountryName()(useCurrentCountry());
  return (
    <>
      <SurfaceCard style={styles.readout}>
        <ThemedText color="onSurfaceVariant">{t('help.position.readOut')}</ThemedText>
        {formatCoordinates(position)
          .split(', ')
          .map(coordinate => (
            <ThemedText key={coordinate} variant="keyFigure" selectable maxFontSizeMultiplier={1}>
              {coordinate}
            </ThemedText>
          ))}
      </SurfaceCard>
      <RowGroup>
        <ListRow icon="map-marker" title={address ?? countryName} subtitle={address && countryName} />
        <ListRow
          icon="crosshairs-gps"
          title={t('help.position.accuracy', { distance: formatDistance(position.accuracyMeters) })}
          subtitle={t('help.position.fixTime', { time: formatDateTime(position.timestampMs) })}
        />
      </RowGroup>
    </>
  );
}

export default function MyPositionScreen() {
  const { t } = useTranslation();
  const { sharePosition } = useExternalApps();
  const location = useCurrentPosition({ maximumAgeMs: 0 });
  const { position, isLocating } = location;
  const isWaiting = isLocating || location.permission === 'unknown';

  const footer = position && (
    <ButtonRow>
      <ActionButton
        variant="tonal"
        icon="refresh"
        label={t('help.position.refresh')}
        isBusy={isLocating}
        onPress={location.locate}
      />
      <ActionButton icon="share-variant" label={t('common.share')} onPress={() => sharePosition(position)} />
    </ButtonRow>
  );

  return (
    <DetailLayout title={t('common.myPosition')} footer={footer}>
      {position && <PositionReadout position={position} />}
      {!position && isWaiting && <SkeletonRows />}
      {!position && !isWaiting && <LocationPrompt location={location} text={t('help.position.reason')} />}
      <EmergencyNumberList />
    </DetailLayout>
  );
}

const styles = StyleSheet.create({
  readout: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xl,
    paddingHorizontal: SPACING.sm,
  },
});
