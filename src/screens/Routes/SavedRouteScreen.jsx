import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/common/ListRow';
import QueryView from '../../components/common/QueryView';
import RequestError from '../../components/common/RequestError';
import RowGroup from '../../components/common/RowGroup';
import SignInPrompt from '../../components/common/SignInPrompt';
import FavouriteStar from '../../components/favourites/FavouriteStar';
import DetailLayout from '../../components/layout/DetailLayout';
import DeleteRouteDialog from '../../components/routes/DeleteRouteDialog';
import RenameRouteDialog from '../../components/routes/RenameRouteDialog';
import RouteOptionList from '../../components/routes/RouteOptionList';
import useSavedRoutePlan from '../../hooks/useSavedRoutePlan';
import useSavedRoutes from '../../hooks/useSavedRoutes';

function SavedRouteDetails({ savedRoute }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openDialog, setOpenDialog] = useState(null);
  const planQuery = useSavedRoutePlan(savedRoute);
  const { from, to } = savedRoute;
  const closeDialog = () => setOpenDialog(null);

  return (
    <>
      <RowGroup>
        <ListRow icon="circle-slice-8" title={from.label} subtitle={t('routes.planner.start')} />
        <ListRow icon="map-marker" tone="error" title={to.label} subtitle={t('routes.planner.destination')} />
      </RowGroup>
      <RouteOptionList query={planQuery} from={from} to={to} />
      <RowGroup>
        <ListRow
          icon="traffic-cone"
          title={t('routes.planner.trafficOnRoute')}
          onPress={() => navigation.navigate('TrafficList', { alongRoute: { from, to } })}
        />
        <ListRow
          icon="pencil-outline"
          title={t('routes.saved.rename')}
          trailing={null}
          onPress={() => setOpenDialog('rename')}
        />
        <ListRow
          icon="delete-outline"
          tone="error"
          title={t('common.delete')}
          trailing={null}
          onPress={() => setOpenDialog('delete')}
        />
      </RowGroup>
      {openDialog === 'rename' && <RenameRouteDialog savedRoute={savedRoute} onClose={closeDialog} />}
      {openDialog === 'delete' && (
        <DeleteRouteDialog savedRoute={savedRoute} onDeleted={navigation.goBack} onDismiss={closeDialog} />
      )}
    </>
  );
}

/** Params: `routeId`. Shows the options for leaving now; offline, the ones loaded last. */
export default function SavedRouteScreen({ route }) {
  const { t } = useTranslation();
  const query = useSavedRoutes();
  const savedRoute = query.savedRoutes.find(({ id }) => id === route.params.routeId);

  function renderContent() {
    if (savedRoute) {
      return <SavedRouteDetails savedRoute={savedRoute} />;
    }
    if (!query.isSignedIn) {
      return <SignInPrompt text={t('routes.saved.signInText')} />;
    }
    return (
      <QueryView query={query}>{() => <RequestError error={{ status: 404, code: 'not_found' }} />}</QueryView>
    );
  }

  return (
    <DetailLayout
      title={savedRoute?.name ?? t('routes.saved.screenTitle')}
      headerAction={
        savedRoute && <FavouriteStar targetType="route" targetId={savedRoute.id} name={savedRoute.name} />
      }
    >
      {renderContent()}
    </DetailLayout>
  );
}
