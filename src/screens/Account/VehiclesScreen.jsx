import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DeleteAction from '../../components/account/DeleteAction';
import EditableListLayout from '../../components/account/EditableListLayout';
import ListRow from '../../components/common/ListRow';
import InspectionTag from '../../components/vehicles/InspectionTag';
import LicensePlate from '../../components/vehicles/LicensePlate';
import { SPACING } from '../../config/theme';
import useOwnVehicles from '../../hooks/useOwnVehicles';
import { vehicleApi } from '../../services/vehicleApi';
import { joinDetails } from '../../utils/text';
import { getVehicleName } from '../../utils/vehicle';

export default function VehiclesScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useOwnVehicles();
  const openForm = vehicle => navigation.navigate('VehicleForm', { vehicle });

  function renderVehicle(vehicle) {
    const name = getVehicleName(vehicle);
    return (
      <ListRow
        key={vehicle.id}
        icon={vehicle.fuelType === 'electric' ? 'car-electric' : 'car'}
        title={name}
        subtitle={joinDetails(t(`common.fuelTypes.${vehicle.fuelType}`), vehicle.year)}
        onPress={() => openForm(vehicle)}
        action={
          <DeleteAction
            endpoint={vehicleApi.endpoints.deleteVehicle}
            itemId={vehicle.id}
            name={name}
            text={t('account.vehicles.removeText')}
          />
        }
      >
        <View style={styles.tags}>
          <LicensePlate plate={vehicle.plate} />
          <InspectionTag vehicle={vehicle} />
        </View>
      </ListRow>
    );
  }

  return (
    <EditableListLayout
      title={t('account.vehicles.title')}
      query={query}
      renderItem={renderVehicle}
      emptyState={{
        icon: 'car',
        title: t('account.vehicles.emptyTitle'),
        text: t('account.vehicles.emptyText'),
      }}
      addLabel={t('account.vehicles.add')}
      onAdd={() => openForm()}
    />
  );
}

const styles = StyleSheet.create({
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
  },
});
