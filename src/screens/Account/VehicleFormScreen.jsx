import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ChoiceField from '../../components/form/ChoiceField';
import DiscardGuard from '../../components/form/DiscardGuard';
import SubmitButton from '../../components/form/SubmitButton';
import TextField from '../../components/form/TextField';
import DetailLayout from '../../components/layout/DetailLayout';
import InspectionMonthField from '../../components/vehicles/InspectionMonthField';
import useFormSubmit from '../../hooks/useFormSubmit';
import { useReturnResult } from '../../hooks/useScreenResult';
import useSnackbar from '../../hooks/useSnackbar';
import { vehicleApi } from '../../services/vehicleApi';
import { VEHICLE_FUEL_TYPES, vehicleSchema } from '../../utils/vehicle';

function createDefaultValues({
  plate = '',
  make = '',
  model = '',
  fuelType = null,
  year,
  inspectionMonth = null,
} = {}) {
  return { plate, make, model, fuelType, year: String(year ?? ''), inspectionMonth };
}

/** Params: `vehicle` to edit one. Result: the saved vehicle. */
export default function VehicleFormScreen({ route }) {
  const { t } = useTranslation();
  const vehicle = route.params?.vehicle;
  const returnResult = useReturnResult();
  const showSnackbar = useSnackbar();
  const [saveVehicle] = vehicleApi.useSaveVehicleMutation();
  const form = useForm({ resolver: yupResolver(vehicleSchema), defaultValues: createDefaultValues(vehicle) });
  const { control } = form;

  async function sendVehicle(values) {
    const savedVehicle = await saveVehicle({ ...values, id: vehicle?.id }).unwrap();
    showSnackbar(t('account.vehicles.saved'));
    returnResult(savedVehicle);
  }

  const submission = useFormSubmit(form, sendVehicle, 'account');
  const createNextProps = nextName => ({
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  });
  const fuelOptions = VEHICLE_FUEL_TYPES.map(value => ({ value, label: t(`common.fuelTypes.${value}`) }));

  return (
    <DetailLayout
      title={t(vehicle ? 'account.vehicles.edit' : 'account.vehicles.add')}
      footer={<SubmitButton submission={submission} label={t('common.save')} />}
    >
      <TextField
        control={control}
        name="plate"
        label={t('account.vehicles.plate')}
        autoCapitalize="characters"
        autoCorrect={false}
        {...createNextProps('make')}
      />
      <TextField
        control={control}
        name="make"
        label={t('account.vehicles.make')}
        autoCapitalize="words"
        autoCorrect={false}
        {...createNextProps('model')}
      />
      <TextField
        control={control}
        name="model"
        label={t('account.vehicles.model')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <ChoiceField
        control={control}
        name="fuelType"
        label={t('account.vehicles.fuelType')}
        options={fuelOptions}
      />
      <TextField
        control={control}
        name="year"
        label={t('account.vehicles.year')}
        inputMode="numeric"
        returnKeyType="done"
      />
      <InspectionMonthField control={control} name="inspectionMonth" />
      <DiscardGuard control={control} />
    </DetailLayout>
  );
}
