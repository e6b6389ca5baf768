import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import ActionButton from '../../components/common/ActionButton';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import SectionTitle from '../../components/common/SectionTitle';
import DetailLayout from '../../components/layout/DetailLayout';
import useSavedRoutes from '../../hooks/useSavedRoutes';
import { useScreenResult } from '../../hooks/useScreenResult';
import { selectTrafficFilter, trafficRouteChosen } from '../../store/slices/trafficSlice';

function RouteEndRow({ icon, title, location, onChange }) {
  const { t } = useTranslation();
  const openSearch = useScreenResult('LocationSearch', onChange);
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={location?.label ?? t('traffic.route.chooseEnd')}
      onPress={() => openSearch({ title })}
    />
  );
}

export default function TrafficRouteScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { chosenRoute } = useSelector(selectTrafficFilter);
  const { savedRoutes } = useSavedRoutes();
  const [from, setFrom] = useState(chosenRoute?.from);
  const [to, setTo] = useState(chosenRoute?.to);

  function chooseRoute(route) {
    dispatch(trafficRouteChosen(route));
    navigation.goBack();
  }

  const footer = (
    <ActionButton
      label={t('traffic.route.apply')}
      disabled={!from || !to}
      onPress={() => chooseRoute({ from, to })}
    />
  );
  return (
    <DetailLayout title={t('traffic.route.title')} footer={footer}>
      <RowGroup>
        <RouteEndRow
          icon="circle-slice-8"
          title={t('traffic.route.from')}
          location={from}
          onChange={setFrom}
        />
        <RouteEndRow icon="map-marker" title={t('traffic.route.to')} location={to} onChange={setTo} />
      </RowGroup>
      {savedRoutes.length > 0 && (
        <>
          <SectionTitle>{t('traffic.route.saved')}</SectionTitle>
          <RowGroup>
            {savedRoutes.map(route => (
              <ListRow
                key={route.id}
                icon="map-marker-path"
                title={route.name}
                onPress={() => chooseRoute(route)}
              />
            ))}
          </RowGroup>
        </>
      )}
    </DetailLayout>
  );
}
