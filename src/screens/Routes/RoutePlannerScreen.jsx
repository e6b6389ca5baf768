import TabLayout from '../../components/layout/TabLayout';

export default function RoutePlannerScreen() {
  return <TabLayout />;
}
