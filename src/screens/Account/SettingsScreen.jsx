import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import RowGroup from '../../components/common/RowGroup';
import SectionTitle from '../../components/common/SectionTitle';
import DetailLayout from '../../components/layout/DetailLayout';
import HomeLocationRow from '../../components/settings/HomeLocationRow';
import NotificationSetting from '../../components/settings/NotificationSetting';
import SettingChoice from '../../components/settings/SettingChoice';
import SettingStepper from '../../components/settings/SettingStepper';
import { PRICED_FUEL_TYPES } from '../../config/constants';
import useFormatters from '../../hooks/useFormatters';
import { selectSettings, settingsChanged } from '../../store/slices/settingsSlice';
import { getFuelMeasure } from '../../utils/fuelPrice';

const CONSUMPTION_RANGE = { minimum: 2, maximum: 30, step: 0.5 };

export default function SettingsScreen() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const { unit, fillSettingName, fillRange, consumptionSettingName } = getFuelMeasure(settings.preferredFuel);
  const bindSetting = name => ({
    value: settings[name],
    onChange: value => dispatch(settingsChanged({ [name]: value })),
  });
  const getChoiceLabel = value => t(`account.settings.choices.${value}`);

  return (
    <DetailLayout title={t('account.settings.title')}>
      <RowGroup>
        <HomeLocationRow {...bindSetting('homeLocation')} />
        <NotificationSetting {...bindSetting('areNotificationsEnabled')} />
      </RowGroup>
      <SectionTitle>{t('account.settings.fuelSection')}</SectionTitle>
      <RowGroup>
        <SettingChoice
          label={t('account.settings.preferredFuel')}
          values={[...PRICED_FUEL_TYPES, 'electric']}
          getLabel={value => t(`common.fuelTypes.${value}`)}
          {...bindSetting('preferredFuel')}
        />
        <SettingStepper
          title={t('account.settings.fill')}
          subtitle={t('account.settings.fillText')}
          valueText={`${formatNumber(settings[fillSettingName])}\u00A0${unit}`}
          range={fillRange}
          {...bindSetting(fillSettingName)}
        />
        <SettingStepper
          title={t('account.settings.consumption')}
          subtitle={t('account.settings.consumptionText')}
          valueText={`${formatNumber(settings[consumptionSettingName], 1)}\u00A0${unit}`}
          range={CONSUMPTION_RANGE}
          {...bindSetting(consumptionSettingName)}
        />
      </RowGroup>
      <SectionTitle>{t('account.settings.displaySection')}</SectionTitle>
      <RowGroup>
        <SettingChoice
          label={t('account.settings.language')}
          values={['system', 'de', 'en']}
          getLabel={getChoiceLabel}
          {...bindSetting('language')}
        />
        <SettingChoice
          label={t('account.settings.theme')}
          values={['system', 'light', 'dark']}
          getLabel={getChoiceLabel}
          {...bindSetting('theme')}
        />
        <SettingChoice
          label={t('account.settings.units')}
          values={['metric', 'imperial']}
          getLabel={getChoiceLabel}
          {...bindSetting('units')}
        />
      </RowGroup>
    </DetailLayout>
  );
}
