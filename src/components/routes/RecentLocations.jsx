import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { recentLocationsCleared, selectRecentLocations } from '../../store/slices/routesSlice';
import ActionButton from '../common/ActionButton';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import SectionTitle from '../common/SectionTitle';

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
          <ListRow
            key={location.label}
            icon="history"
            tone="neutral"
            title={location.label}
            trailing={null}
            onPress={() => onSelect(location)}
          />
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
