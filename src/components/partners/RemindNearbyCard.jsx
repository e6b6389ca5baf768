import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useFormatters from '../../hooks/useFormatters';
import usePartnerAlertSwitch from '../../hooks/usePartnerAlertSwitch';
import { ALERT_RADIUS_METERS, MAX_ENABLED_ALERT_COUNT } from '../../services/partnerAlertDelivery';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import SwitchRow from '../common/SwitchRow';
import PartnerAlertDialogs from './PartnerAlertDialogs';
import PartnerAlertHint from './PartnerAlertHint';

export default function RemindNearbyCard({ branchId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();
  const alertSwitch = usePartnerAlertSwitch();
  const { query, enabledCount } = alertSwitch;
  const ruleText = t('partners.alerts.rule', { distance: formatDistance(ALERT_RADIUS_METERS) });

  return (
    <>
      <PartnerAlertHint hint={alertSwitch.hint} />
      <RowGroup>
        <SwitchRow
          icon="bell-ring"
          title={t('partners.alerts.switch')}
          subtitle={query.isSignedIn ? ruleText : t('partners.alerts.signIn')}
          value={alertSwitch.isAlertOn(branchId)}
          disabled={alertSwitch.isSaving}
          onChange={isOn => alertSwitch.setAlertOn(branchId, isOn)}
        />
        {query.data?.length > 0 && (
          <ListRow
            icon="format-list-checks"
            title={t('partners.alerts.manage')}
            subtitle={t('partners.alerts.usage', { used: enabledCount, limit: MAX_ENABLED_ALERT_COUNT })}
            onPress={() => navigation.navigate('PartnerAlerts')}
          />
        )}
      </RowGroup>
      <PartnerAlertDialogs alertSwitch={alertSwitch} />
    </>
  );
}
