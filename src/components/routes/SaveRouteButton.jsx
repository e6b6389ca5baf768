import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import usePlatform from '../../hooks/usePlatform';
import useSavedRoutes from '../../hooks/useSavedRoutes';
import useSnackbar from '../../hooks/useSnackbar';
import { savedRouteApi } from '../../services/savedRouteApi';
import { savedPlanStored } from '../../store/slices/savedPlansSlice';
import { getErrorText } from '../../utils/errorText';
import { findMatchingSavedRoute } from '../../utils/routePlan';
import ActionButton from '../common/ActionButton';

const pickEnd = ({ lat, lng, label }) => ({ lat, lng, label });

/** Saves the ends and the mode of `option`. A guest is sent to sign in first and returns here. */
export default function SaveRouteButton({ option, from, to }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const { haptics } = usePlatform();
  const { isSignedIn, savedRoutes } = useSavedRoutes();
  const [saveRoute, { isLoading }] = savedRouteApi.useSaveRouteMutation();
  const route = { from: pickEnd(from), to: pickEnd(to), modes: [option.mode] };
  const savedRoute = findMatchingSavedRoute(savedRoutes, route);

  async function handleSave() {
    if (!isSignedIn) {
      navigation.navigate('SignIn');
      return;
    }
    const { data, error } = await saveRoute(route);
    if (error) {
      showSnackbar(getErrorText(t, error, 'routes'));
      return;
    }
    // The option is then there offline, before the saved route was ever opened.
    dispatch(savedPlanStored({ routeId: data.id, options: [option], loadedAtMs: Date.now() }));
    haptics.confirm();
    showSnackbar(t('routes.detail.savedMessage'));
  }

  if (savedRoute) {
    return (
      <ActionButton
        variant="tonal"
        icon="bookmark-check"
        label={t('routes.detail.isSaved')}
        onPress={() => navigation.navigate('SavedRoute', { routeId: savedRoute.id }, { pop: true })}
      />
    );
  }
  return (
    <ActionButton
      variant="tonal"
      icon="bookmark-outline"
      label={t('routes.detail.save')}
      isBusy={isLoading}
      onPress={handleSave}
    />
  );
}
