import { useTranslation } from 'react-i18next';
import useFormatters from '../../hooks/useFormatters';
import { getCategoryIcon } from '../../utils/partners';
import IconAction from '../common/IconAction';
import SwitchRow from '../common/SwitchRow';
import ThemedText from '../common/ThemedText';

export default function PartnerAlertRow({ alert, alertSwitch, onRemove }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { branch, lastFiredAt } = alert;

  return (
    <SwitchRow
      icon={getCategoryIcon(branch.category)}
      title={branch.partnerName}
      subtitle={branch.address ?? branch.discountText}
      value={alertSwitch.isAlertOn(branch.id)}
      disabled={alertSwitch.isSaving}
      onChange={isOn => alertSwitch.setAlertOn(branch.id, isOn)}
      action={
        <IconAction
          icon="trash-can-outline"
          color="onSurfaceVariant"
          label={t('partners.alerts.removeLabel', { name: branch.partnerName })}
          onPress={onRemove}
        />
      }
    >
      {lastFiredAt !== null && (
        <ThemedText variant="secondary" color="onSurfaceVariant">
          {t('partners.alerts.lastFired', { time: formatDateTime(lastFiredAt) })}
        </ThemedText>
      )}
    </SwitchRow>
  );
}
