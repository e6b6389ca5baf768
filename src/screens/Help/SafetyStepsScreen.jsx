import { useTranslation } from 'react-i18next';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import SectionTitle from '../../components/common/SectionTitle';
import InjuryCallButton from '../../components/help/InjuryCallButton';
import DetailLayout from '../../components/layout/DetailLayout';

const STEP_ICONS = {
  hazardLights: 'hazard-lights',
  stop: 'arrow-right-top',
  vest: 'tshirt-crew',
  leave: 'car-door',
  triangle: 'triangle-outline',
  wait: 'fence',
};
const ADVICE_ICONS = { motorway: 'phone-classic', tunnel: 'tunnel' };

export default function SafetyStepsScreen() {
  const { t } = useTranslation();
  return (
    <DetailLayout title={t('help.hub.safety.title')} footer={<InjuryCallButton />}>
      <RowGroup>
        {Object.entries(STEP_ICONS).map(([step, icon], index) => (
          <ListRow
            key={step}
            icon={icon}
            tone="warning"
            title={`${index + 1}. ${t(`help.safety.${step}.title`)}`}
            subtitle={t(`help.safety.${step}.text`)}
          />
        ))}
      </RowGroup>
      <SectionTitle>{t('help.safety.noSignal')}</SectionTitle>
      <RowGroup>
        {Object.entries(ADVICE_ICONS).map(([advice, icon]) => (
          <ListRow
            key={advice}
            icon={icon}
            title={t(`help.safety.${advice}.title`)}
            subtitle={t(`help.safety.${advice}.text`)}
          />
        ))}
      </RowGroup>
    </DetailLayout>
  );
}
