import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import useSavedRoutes from '../../hooks/useSavedRoutes';
import { selectRecentLocations } from '../../store/slices/routesSlice';
import { selectSettings } from '../../store/slices/settingsSlice';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import RecentLocationRow from './RecentLocationRow';
import SavedRouteRows from './SavedRouteRows';

const MAX_RECENT_COUNT = 3;
const MAX_SAVED_ROUTE_COUNT = 3;

/** What the planner offers before a destination is chosen: home, recent entries and the newest saved routes. */
export default function DestinationShortcuts({ onSelect }) {
  const { t } = useTranslation();
  const { homeLocation } = useSelector(selectSettings);
  const recentLocations = useSelector(selectRecentLocations).slice(0, MAX_RECENT_COUNT);
  const { savedRoutes } = useSavedRoutes();

  return (
    <>
      {(homeLocation || recentLocations.length > 0) && (
        <RowGroup>
          {homeLocation && (
            <ListRow
              icon="home-outline"
              title={t('routes.planner.goHome')}
              subtitle={homeLocation.label}
              onPress={() => onSelect(homeLocation)}
            />
          )}
          {recentLocations.map(location => (
            <RecentLocationRow key={location.label} location={location} onSelect={onSelect} />
          ))}
        </RowGroup>
      )}
      {savedRoutes.length > 0 && <SavedRouteRows savedRoutes={savedRoutes.slice(0, MAX_SAVED_ROUTE_COUNT)} />}
    </>
  );
}
