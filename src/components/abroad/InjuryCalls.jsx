import { useTranslation } from 'react-i18next';
import useExternalApps from '../../hooks/useExternalApps';
import { getEmergencyNumbers } from '../../i18n/emergencyNumbers';
import ActionButton from '../common/ActionButton';
import ButtonRow from '../common/ButtonRow';
import NoticeBanner from '../common/NoticeBanner';

const MEDICAL_SERVICES = ['european', 'ambulance'];

/** 112, and the ambulance of `countryCode` where it has a number of its own. */
export default function InjuryCalls({ countryCode }) {
  const { t } = useTranslation();
  const { callNumber } = useExternalApps();
  const entries = getEmergencyNumbers(countryCode).filter(({ service }) =>
    MEDICAL_SERVICES.includes(service),
  );
  return (
    <>
      <NoticeBanner tone="error" icon="ambulance" text={t('abroad.injuryNotice')} />
      <ButtonRow>
        {entries.map(({ service, number }) => {
          const title = t(`common.emergencyServices.${service}`);
          return (
            <ActionButton
              key={service}
              variant="emergency"
              label={`${title} ${number}`}
              aria-label={t('common.callLabel', { title, number })}
              onPress={() => callNumber(number)}
            />
          );
        })}
      </ButtonRow>
    </>
  );
}
