import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import SearchField from '../../components/common/SearchField';
import DetailLayout from '../../components/layout/DetailLayout';
import CurrentPositionRow from '../../components/routes/CurrentPositionRow';
import LocationResults from '../../components/routes/LocationResults';
import RecentLocations from '../../components/routes/RecentLocations';
import { SPACING } from '../../config/theme';
import useCurrentPosition from '../../hooks/useCurrentPosition';
import usePlatform from '../../hooks/usePlatform';
import { useReturnResult, useScreenResult } from '../../hooks/useScreenResult';
import { locationChosen } from '../../store/slices/routesSlice';
import { selectSettings } from '../../store/slices/settingsSlice';
import { CURRENT_POSITION } from '../../utils/routePlan';

const MIN_SEARCH_LENGTH = 2;

/**
 * Params: `title`, `followsPosition`. Result: `{ lat, lng, label }`.
 * With `followsPosition`, choosing the user's position gives CURRENT_POSITION instead of a fix.
 */
export default function LocationSearchScreen({ route }) {
  const { t } = useTranslation();
  const { title = t('routes.search.title'), followsPosition } = route.params ?? {};
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const returnResult = useReturnResult();
  const { map } = usePlatform();
  const { homeLocation } = useSelector(selectSettings);
  const location = useCurrentPosition();
  const [text, setText] = useState('');
  const searchText = text.trim();

  function chooseLocation(chosenLocation) {
    dispatch(locationChosen(chosenLocation));
    returnResult(chosenLocation);
  }
  const openPinPicker = useScreenResult('PinPicker', chooseLocation);

  const pinRow = map.isAvailable && (
    <ListRow
      icon="map-marker-plus-outline"
      title={t('routes.search.pin')}
      onPress={() => openPinPicker({ title })}
    />
  );

  return (
    <DetailLayout title={title} isScrollable={false}>
      <SearchField
        label={t('routes.search.label')}
        value={text}
        onChangeText={setText}
        autoFocus
        style={styles.field}
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: SPACING.lg + insets.bottom }]}
      >
        {searchText.length >= MIN_SEARCH_LENGTH ? (
          <>
            <LocationResults
              searchText={searchText}
              position={location.position ?? location.lastKnownPosition}
              onSelect={chooseLocation}
            />
            {pinRow && <RowGroup>{pinRow}</RowGroup>}
          </>
        ) : (
          <>
            <RowGroup>
              <CurrentPositionRow
                location={location}
                onSelect={fix => returnResult(followsPosition ? CURRENT_POSITION : fix)}
              />
              {homeLocation && (
                <ListRow
                  icon="home-outline"
                  title={t('routes.search.home')}
                  subtitle={homeLocation.label}
                  trailing={null}
                  onPress={() => returnResult(homeLocation)}
                />
              )}
              {pinRow}
            </RowGroup>
            <RecentLocations onSelect={chooseLocation} />
          </>
        )}
      </ScrollView>
    </DetailLayout>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: SPACING.page },
  content: { paddingHorizontal: SPACING.page, paddingTop: SPACING.md, gap: SPACING.md },
});
