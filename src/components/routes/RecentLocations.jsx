import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { recentLocationsCleared, selectRecentLocations } from '../../store/slices/routesSlice';
import ActionButton from '../common/ActionButton';
import RowGroup from '../common/RowGroup';
import SectionTitle from '../common/SectionTitle';
import RecentLocationRow from './RecentLocationRow';

export default function RecentLocations({ onSelect }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const recentLocations = useSelector(selectRecentLocations);
  if (recentLocations.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle>{t('routes.search.recent')}</SectionTitle>
      <RowGroup>
        {recentLocations.map(location => (
          <RecentLocationRow key={location.label} location={location} onSelect={onSelect} />
        ))}
      </RowGroup>
      <ActionButton
        variant="text"
        label={t('routes.search.clearRecent')}
        onPress={() => dispatch(recentLocationsCleared())}
      />
    </>
  );
}
