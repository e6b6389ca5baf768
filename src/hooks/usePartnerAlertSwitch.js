import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { MAX_ENABLED_ALERT_COUNT } from '../services/partnerAlertDelivery';
import { partnerApi } from '../services/partnerApi';
import {
  partnerAlertStateChanged,
  resolveAlertPermissions,
  selectPartnerAlertState,
} from '../store/slices/partnerAlertsSlice';
import { selectSettings } from '../store/slices/settingsSlice';
import { getErrorText } from '../utils/errorText';
import usePartnerAlerts from './usePartnerAlerts';
import usePlatform from './usePlatform';
import useSnackbar from './useSnackbar';

/**
 * The "Remind me nearby" switches of one screen. `dialog` is null, or `{ type: 'disclosure' | 'limit', branchId }`.
 * `hint` names what keeps alerts off, once that affects the user: a permission, `appSetting` or `monitoring`.
 */
export default function usePartnerAlertSwitch() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { haptics } = usePlatform();
  const query = usePartnerAlerts();
  const { hasAcceptedDisclosure, missingPermission, hasMonitoringFailed } =
    useSelector(selectPartnerAlertState);
  const { areNotificationsEnabled } = useSelector(selectSettings);
  const [saveAlert, { isLoading: isSaving }] = partnerApi.useSavePartnerAlertMutation();
  const [dialog, setDialog] = useState(null);
  const [wasRefused, setWasRefused] = useState(false);

  const enabledBranchIds = (query.data ?? []).filter(alert => alert.enabled).map(alert => alert.branchId);
  const blocker = areNotificationsEnabled ? missingPermission : 'appSetting';
  const problem = blocker ?? (hasMonitoringFailed ? 'monitoring' : null);

  useEffect(() => {
    dispatch(resolveAlertPermissions({ shouldPrompt: false }));
  }, [dispatch]);

  async function storeAlert(branchId, enabled) {
    const { error } = await saveAlert({ branchId, enabled });
    if (error) {
      showSnackbar(getErrorText(t, error, 'partners'));
    } else if (enabled) {
      haptics.confirm();
      showSnackbar(t('partners.alerts.enabled'));
    }
  }

  async function enableWithPermissions(branchId) {
    if ((await dispatch(resolveAlertPermissions({ shouldPrompt: true }))) === null) {
      await storeAlert(branchId, true);
    } else {
      setWasRefused(true);
    }
  }

  function enableAlert(branchId) {
    if (!query.isSignedIn) {
      navigation.navigate('SignIn');
    } else if (enabledBranchIds.filter(id => id !== branchId).length >= MAX_ENABLED_ALERT_COUNT) {
      setDialog({ type: 'limit', branchId });
    } else if (!areNotificationsEnabled) {
      setWasRefused(true);
    } else if (!hasAcceptedDisclosure || missingPermission === 'backgroundLocation') {
      // Google Play requires the disclosure before every prompt for background location.
      setDialog({ type: 'disclosure', branchId });
    } else {
      enableWithPermissions(branchId);
    }
  }

  return {
    query,
    dialog,
    isSaving,
    enabledCount: enabledBranchIds.length,
    hint: wasRefused || enabledBranchIds.length > 0 ? problem : null,
    isAlertOn: branchId => blocker === null && enabledBranchIds.includes(branchId),
    setAlertOn: (branchId, isOn) => (isOn ? enableAlert(branchId) : storeAlert(branchId, false)),
    closeDialog: () => setDialog(null),
    acceptDisclosure() {
      dispatch(partnerAlertStateChanged({ hasAcceptedDisclosure: true }));
      setDialog(null);
      enableWithPermissions(dialog.branchId);
    },
  };
}
