import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { DEEP_LINK_PREFIX } from '../../config/constants';
import usePartnerAlerts from '../../hooks/usePartnerAlerts';
import usePlatform from '../../hooks/usePlatform';
import { armPartnerAlerts, clearPartnerAlerts, readFiredTimes } from '../../services/partnerAlertDelivery';
import { partnerApi } from '../../services/partnerApi';
import { selectIsAppActive } from '../../store/slices/deviceSlice';
import {
  partnerAlertStateChanged,
  resolveAlertPermissions,
  selectPartnerAlertState,
} from '../../store/slices/partnerAlertsSlice';
import { selectSettings } from '../../store/slices/settingsSlice';
import { joinDetails } from '../../utils/text';

function createArmedAlert(t, { branch, lastFiredAt }) {
  return {
    branchId: branch.id,
    lat: branch.lat,
    lng: branch.lng,
    lastFiredAtMs: lastFiredAt && Date.parse(lastFiredAt),
    notification: {
      id: `partner-${branch.id}`,
      channel: { id: 'partnerAlerts', name: t('partners.alerts.title') },
      title: t('partners.alerts.notificationTitle', { name: branch.partnerName }),
      body: joinDetails(branch.discountText, branch.address),
      url: `${DEEP_LINK_PREFIX}partner/${encodeURIComponent(branch.id)}`,
    },
  };
}

function useMonitoredRegions(alerts, isAppActive) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const platform = usePlatform();
  const { missingPermission } = useSelector(selectPartnerAlertState);
  const { areNotificationsEnabled } = useSelector(selectSettings);
  const canAlert = areNotificationsEnabled && missingPermission === null;

  // Permissions change in the system settings, while the app is in the background.
  useEffect(() => {
    if (alerts && isAppActive) {
      dispatch(resolveAlertPermissions({ shouldPrompt: false }));
    }
  }, [alerts, isAppActive, dispatch]);

  useEffect(() => {
    if (alerts && isAppActive) {
      const armedAlerts = alerts
        .filter(alert => canAlert && alert.enabled)
        .map(alert => createArmedAlert(t, alert));
      armPartnerAlerts(platform, armedAlerts).then(
        () => dispatch(partnerAlertStateChanged({ hasMonitoringFailed: false })),
        () => dispatch(partnerAlertStateChanged({ hasMonitoringFailed: true })),
      );
    }
  }, [alerts, isAppActive, canAlert, dispatch, platform, t]);
}

/** Copies notification times to the account, so that a reinstallation or a second phone keeps the 24 hours. */
function useFiredTimeUpload(alerts, isAppActive) {
  const platform = usePlatform();
  const [reportFired] = partnerApi.useReportPartnerAlertFiredMutation();
  // The server caps a time at its own clock, so the stored value can stay older than the one that was sent.
  const uploadedTimes = useRef(new Map());

  useEffect(() => {
    async function uploadFiredTimes() {
      const firedTimes = await readFiredTimes(platform);
      for (const { id, branchId, lastFiredAt } of alerts) {
        const knownTimeMs = Math.max(
          uploadedTimes.current.get(id) ?? 0,
          lastFiredAt ? Date.parse(lastFiredAt) : 0,
        );
        if (firedTimes[branchId] > knownTimeMs) {
          uploadedTimes.current.set(id, firedTimes[branchId]);
          const { error } = await reportFired({
            alertId: id,
            lastFiredAt: new Date(firedTimes[branchId]).toISOString(),
          });
          if (error) {
            uploadedTimes.current.delete(id);
          }
        }
      }
    }
    if (alerts && isAppActive) {
      uploadFiredTimes();
    }
  }, [alerts, isAppActive, platform, reportFired]);
}

/** Keeps the phone's geofences equal to the account's enabled alerts, for as long as they are permitted. */
export default function PartnerAlertSync() {
  const platform = usePlatform();
  const isAppActive = useSelector(selectIsAppActive);
  const { data: alerts, isSignedIn } = usePartnerAlerts();
  useMonitoredRegions(alerts, isAppActive);
  useFiredTimeUpload(alerts, isAppActive);

  useEffect(() => {
    if (!isSignedIn) {
      clearPartnerAlerts(platform);
    }
  }, [isSignedIn, platform]);

  return null;
}
