import TabLayout from '../../components/layout/TabLayout';

export default function OverviewScreen() {
  return <TabLayout />;
}
