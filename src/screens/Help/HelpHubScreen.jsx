import TabLayout from '../../components/layout/TabLayout';

export default function HelpHubScreen() {
  return <TabLayout />;
}
