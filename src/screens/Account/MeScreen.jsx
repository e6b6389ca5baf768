import TabLayout from '../../components/layout/TabLayout';

export default function MeScreen() {
  return <TabLayout />;
}
