import { useTranslation } from 'react-i18next';
import useAccountQuery from '../../hooks/useAccountQuery';
import useOwnVehicles from '../../hooks/useOwnVehicles';
import useToday from '../../hooks/useToday';
import { accountApi } from '../../services/accountApi';
import { familyMemberApi } from '../../services/familyMemberApi';
import { isCovered, isValidOn } from '../../utils/membership';
import { findMostUrgentInspection, getVehicleName } from '../../utils/vehicle';
import RowGroup from '../common/RowGroup';
import InspectionTag from '../vehicles/InspectionTag';
import ScreenLinkRow from './ScreenLinkRow';

function describeVehicles(t, vehicles) {
  return vehicles.length === 1
    ? getVehicleName(vehicles[0])
    : t('account.vehicles.count', { count: vehicles.length });
}

function describeFamily(t, familyMembers, today) {
  const coveredCount = familyMembers.filter(familyMember => isCovered(familyMember, today)).length;
  return coveredCount > 0
    ? t('account.family.coveredCount', { count: coveredCount })
    : t('account.family.count', { count: familyMembers.length });
}

/** Products, vehicles and family, each with a summary once its list has loaded. */
export default function MembershipRows() {
  const { t } = useTranslation();
  const today = useToday();
  const products = useAccountQuery(accountApi.endpoints.listProducts).data?.items;
  const familyMembers = useAccountQuery(familyMemberApi.endpoints.listFamilyMembers).data?.items;
  const vehicles = useOwnVehicles().data?.items;
  const dueVehicle = vehicles && findMostUrgentInspection(vehicles, today);
  const activeProductCount = products?.filter(product => isValidOn(product, today)).length;
  return (
    <RowGroup>
      <ScreenLinkRow
        screenName="Products"
        icon="shield-check"
        title={t('account.products.title')}
        subtitle={products && t('account.products.activeCount', { count: activeProductCount })}
      />
      <ScreenLinkRow
        screenName="Vehicles"
        icon="car"
        title={t('account.vehicles.title')}
        subtitle={vehicles && describeVehicles(t, vehicles)}
        trailing={dueVehicle && <InspectionTag vehicle={dueVehicle} />}
      />
      <ScreenLinkRow
        screenName="Family"
        icon="account-group"
        title={t('account.family.title')}
        subtitle={familyMembers && describeFamily(t, familyMembers, today)}
      />
    </RowGroup>
  );
}
