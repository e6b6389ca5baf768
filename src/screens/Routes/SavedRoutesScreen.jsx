import { useTranslation } from 'react-i18next';
import QueryView from '../../components/common/QueryView';
import SignInPrompt from '../../components/common/SignInPrompt';
import StateMessage from '../../components/common/StateMessage';
import DetailLayout from '../../components/layout/DetailLayout';
import SavedRouteRows from '../../components/routes/SavedRouteRows';
import useSavedRoutes from '../../hooks/useSavedRoutes';

export default function SavedRoutesScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useSavedRoutes();

  function renderRoutes({ items }) {
    if (items.length > 0) {
      return <SavedRouteRows savedRoutes={items} />;
    }
    return (
      <StateMessage
        icon="bookmark-outline"
        title={t('routes.saved.emptyTitle')}
        text={t('routes.saved.emptyText')}
        actionLabel={t('routes.saved.plan')}
        onAction={() => navigation.navigate('RoutesTab', { screen: 'Routes', pop: true })}
      />
    );
  }

  return (
    <DetailLayout title={t('routes.saved.title')} onRefresh={query.refetch}>
      {query.isSignedIn ? (
        <QueryView query={query} area="routes">
          {renderRoutes}
        </QueryView>
      ) : (
        <SignInPrompt text={t('routes.saved.signInText')} />
      )}
    </DetailLayout>
  );
}
