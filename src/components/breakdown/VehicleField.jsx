import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useScreenResult } from '../../hooks/useScreenResult';
import useOwnVehicles from '../../hooks/useOwnVehicles';
import { getVehicleName } from '../../utils/vehicle';
import ListRow from '../common/ListRow';
import RequestError from '../common/RequestError';
import SkeletonRows from '../common/SkeletonRows';
import FieldMessage from '../form/FieldMessage';
import LicensePlate from '../vehicles/LicensePlate';

function VehicleRow({ vehicle, ...rowProps }) {
  return (
    <ListRow
      title={getVehicleName(vehicle)}
      trailing={<LicensePlate plate={vehicle.plate} />}
      {...rowProps}
    />
  );
}

/** The `vehicleId` field of `form`. A member's only vehicle is chosen for them. */
export default function VehicleField({ form: { control, setValue } }) {
  const { t } = useTranslation();
  const query = useOwnVehicles();
  const { field, fieldState } = useController({ control, name: 'vehicleId' });
  const [isChoosing, setIsChoosing] = useState(false);
  const vehicles = query.data?.items;
  const selectedVehicle = vehicles?.find(vehicle => vehicle.id === field.value);
  const onlyVehicleId = vehicles?.length === 1 ? vehicles[0].id : null;

  useEffect(() => {
    if (onlyVehicleId) {
      setValue('vehicleId', onlyVehicleId, { shouldValidate: true });
    }
  }, [onlyVehicleId, setValue]);

  function selectVehicle(vehicle) {
    field.onChange(vehicle.id);
    setIsChoosing(false);
  }
  const openVehicleForm = useScreenResult('VehicleForm', selectVehicle);

  if (!vehicles) {
    return query.error ? (
      <RequestError error={query.error} onRetry={query.refetch} isPlain />
    ) : (
      <SkeletonRows rowCount={1} isPlain />
    );
  }
  if (selectedVehicle && !isChoosing && !fieldState.error) {
    return <VehicleRow icon="car" vehicle={selectedVehicle} onPress={() => setIsChoosing(true)} />;
  }
  return (
    <View>
      <View role="radiogroup" aria-label={t('breakdown.form.vehicle')}>
        {vehicles.map(vehicle => (
          <VehicleRow
            key={vehicle.id}
            role="radio"
            aria-checked={vehicle === selectedVehicle}
            icon={vehicle === selectedVehicle ? 'radiobox-marked' : 'radiobox-blank'}
            vehicle={vehicle}
            onPress={() => selectVehicle(vehicle)}
          />
        ))}
      </View>
      <FieldMessage error={fieldState.error} />
      <ListRow icon="plus" title={t('breakdown.form.addVehicle')} onPress={() => openVehicleForm()} />
    </View>
  );
}
