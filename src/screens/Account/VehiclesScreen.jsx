import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AccountQueryView from '../../components/account/AccountQueryView';
import DeleteAction from '../../components/account/DeleteAction';
import ActionButton from '../../components/common/ActionButton';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import StateMessage from '../../components/common/StateMessage';
import DetailLayout from '../../components/layout/DetailLayout';
import InspectionTag from '../../components/vehicles/InspectionTag';
import LicensePlate from '../../components/vehicles/LicensePlate';
import { SPACING } from '../../config/theme';
import useVehicles from '../../hooks/useVehicles';
import { vehicleApi } from '../../services/vehicleApi';
import { getVehicleName } from '../../utils/vehicle';

export default function VehiclesScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useVehicles();
  const openForm = vehicle => navigation.navigate('VehicleForm', { vehicle });
  const addLabel = t('account.vehicles.add');

  function renderVehicle(vehicle) {
    const name = getVehicleName(vehicle);
    return (
      <ListRow
        key={vehicle.id}
        icon={vehicle.fuelType === 'electric' ? 'car-electric' : 'car'}
        title={name}
        subtitle={[t(`common.fuelTypes.${vehicle.fuelType}`), vehicle.year].filter(Boolean).join(' · ')}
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
    <DetailLayout
      title={t('account.vehicles.title')}
      onRefresh={query.refetch}
      footer={
        query.data?.items.length > 0 && (
          <ActionButton icon="plus" label={addLabel} onPress={() => openForm()} />
        )
      }
    >
      <AccountQueryView query={query}>
        {({ items }) =>
          items.length > 0 ? (
            <RowGroup>{items.map(renderVehicle)}</RowGroup>
          ) : (
            <StateMessage
              icon="car"
              title={t('account.vehicles.emptyTitle')}
              text={t('account.vehicles.emptyText')}
              actionLabel={addLabel}
              onAction={() => openForm()}
            />
          )
        }
      </AccountQueryView>
    </DetailLayout>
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
