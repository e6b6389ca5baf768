import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import ChoiceField from '../../components/form/ChoiceField';
import DiscardGuard from '../../components/form/DiscardGuard';
import SubmitButton from '../../components/form/SubmitButton';
import TextField from '../../components/form/TextField';
import DetailLayout from '../../components/layout/DetailLayout';
import { PRICED_FUEL_TYPES } from '../../config/constants';
import useFormatters from '../../hooks/useFormatters';
import useFormSubmit from '../../hooks/useFormSubmit';
import useNow from '../../hooks/useNow';
import useStationDetail from '../../hooks/useStationDetail';
import { priceReportApi } from '../../services/priceReportApi';
import { findPrice, getPriceUnitKey } from '../../utils/fuelPrice';
import { parsePriceText, priceReportSchema, REPORTABLE_FUEL_TYPES } from '../../utils/priceReportSchema';

const MAX_PRICE_TEXT_LENGTH = 8;

function getInitialFuelType(fuelType) {
  return REPORTABLE_FUEL_TYPES.includes(fuelType) ? fuelType : REPORTABLE_FUEL_TYPES[0];
}

/** Params: `stationId` and the `fuelType` to preselect. */
export default function PriceReportFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatAge, formatNumber } = useFormatters();
  const { stationId } = route.params;
  const { data: station } = useStationDetail(stationId);
  const nowMs = useNow();
  const [createPriceReport] = priceReportApi.useCreatePriceReportMutation();
  const form = useForm({
    resolver: yupResolver(priceReportSchema),
    defaultValues: { fuelType: getInitialFuelType(route.params.fuelType), priceEur: '' },
  });
  const { control } = form;
  const fuelType = useWatch({ control, name: 'fuelType' });
  const unit = t(getPriceUnitKey(fuelType));
  const lastPrice = station && findPrice(station, fuelType, nowMs);

  async function sendReport(values) {
    const body = { stationId, fuelType: values.fuelType, priceEur: parsePriceText(values.priceEur) };
    navigation.replace('PriceReportSent', { report: await createPriceReport(body).unwrap() });
  }

  const submission = useFormSubmit(form, sendReport, 'fuel');
  const fuelOptions = PRICED_FUEL_TYPES.map(value => ({
    value,
    label: t(`common.fuelTypes.${value}`),
    disabled: !REPORTABLE_FUEL_TYPES.includes(value),
  }));
  const priceHint = lastPrice
    ? t('fuel.form.lastPrice', {
        price: formatNumber(lastPrice.priceEur, 3),
        unit,
        age: formatAge(lastPrice.reportedAt, nowMs),
      })
    : t('fuel.form.priceHint');

  return (
    <DetailLayout
      title={t('fuel.station.reportPrice')}
      footer={<SubmitButton submission={submission} label={t('fuel.form.submit')} />}
    >
      {station && (
        <RowGroup>
          <ListRow icon="gas-station" title={station.name} subtitle={station.address} />
        </RowGroup>
      )}
      <ChoiceField
        control={control}
        name="fuelType"
        label={t('fuel.form.fuelType')}
        options={fuelOptions}
        hint={t('fuel.form.officialHint')}
      />
      <TextField
        control={control}
        name="priceEur"
        label={t('fuel.form.price')}
        hint={priceHint}
        suffix={unit}
        placeholder={formatNumber(0, 3)}
        inputMode="decimal"
        autoComplete="off"
        maxLength={MAX_PRICE_TEXT_LENGTH}
        returnKeyType="send"
        onSubmitEditing={submission.submitForm}
      />
      <DiscardGuard control={control} />
    </DetailLayout>
  );
}
