import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import IconAction from '../../components/common/IconAction';
import QueryView from '../../components/common/QueryView';
import StateMessage from '../../components/common/StateMessage';
import DetailLayout from '../../components/layout/DetailLayout';
import AlongRouteCard from '../../components/traffic/AlongRouteCard';
import TrafficEventCard from '../../components/traffic/TrafficEventCard';
import TrafficFeed from '../../components/traffic/TrafficFeed';
import TrafficTypeChips from '../../components/traffic/TrafficTypeChips';
import useCurrentPosition from '../../hooks/useCurrentPosition';
import useOpenMap from '../../hooks/useOpenMap';
import useSavedRoutes from '../../hooks/useSavedRoutes';
import useTrafficEvents from '../../hooks/useTrafficEvents';
import { alongRouteSwitched, selectTrafficFilter, trafficRouteChosen } from '../../store/slices/trafficSlice';
import { getErrorText } from '../../utils/errorText';
import { sortTrafficEvents } from '../../utils/trafficEvent';

/** Params: `alongRoute` `{ from, to }` opens the list for that route. */
export default function TrafficListScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const openMap = useOpenMap();
  const { position } = useCurrentPosition();
  const [type, setType] = useState(null);
  const { isAlongRoute, chosenRoute } = useSelector(selectTrafficFilter);
  const { savedRoutes } = useSavedRoutes();
  const route = chosenRoute ?? savedRoutes[0];
  const { query, events } = useTrafficEvents({ type, route: isAlongRoute ? route : undefined });
  const isRouteMissing = isAlongRoute && !route;
  const listedEvents = useMemo(
    () => (isAlongRoute ? events : sortTrafficEvents(events, position)),
    [isAlongRoute, events, position],
  );

  useEffect(() => {
    if (params?.alongRoute) {
      dispatch(trafficRouteChosen(params.alongRoute));
    }
  }, [dispatch, params?.alongRoute]);

  const routeError = query.error?.fields?.route;
  const routePrompt = (isRouteMissing || routeError) && (
    <StateMessage
      icon="map-marker-path"
      title={t(routeError ? 'traffic.route.notFound' : 'traffic.route.missing')}
      text={routeError ? getErrorText(t, routeError, 'traffic') : t('traffic.route.missingText')}
      actionLabel={t('traffic.route.title')}
      onAction={() => navigation.navigate('TrafficRoute')}
    />
  );
  const emptyState = (
    <StateMessage
      icon="check-circle-outline"
      tone="success"
      title={t(type ? 'traffic.list.emptyType' : 'traffic.list.empty')}
      text={t(isAlongRoute ? 'traffic.list.emptyRouteText' : 'traffic.list.emptyText')}
      actionLabel={t(type ? 'traffic.list.showAllTypes' : 'traffic.showOnMap')}
      onAction={() => (type ? setType(null) : openMap('traffic'))}
    />
  );
  const header = (
    <>
      <AlongRouteCard
        isAlongRoute={isAlongRoute}
        route={route}
        eventCount={query.data && events.length}
        onSwitch={isOn => dispatch(alongRouteSwitched(isOn))}
      />
      {routePrompt || (
        <QueryView query={query} area="traffic">
          {() => events.length === 0 && emptyState}
        </QueryView>
      )}
    </>
  );
  const headerAction = (
    <>
      <IconAction icon="map-outline" label={t('traffic.showOnMap')} onPress={() => openMap('traffic')} />
      <IconAction
        icon="clipboard-text-clock-outline"
        label={t('traffic.reports.title')}
        onPress={() => navigation.navigate('TrafficReports')}
      />
    </>
  );

  return (
    <DetailLayout title={t('traffic.list.title')} headerAction={headerAction} isScrollable={false}>
      <TrafficTypeChips type={type} onChange={setType} variant="solid" />
      <TrafficFeed
        key={type}
        items={routePrompt ? [] : listedEvents}
        renderCard={event => <TrafficEventCard event={event} isAlongRoute={isAlongRoute} />}
        header={header}
        onRefresh={query.refetch}
      />
    </DetailLayout>
  );
}
