import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const METRICS = { insets: INSETS, frame: { x: 0, y: 0, width: 390, height: 844 } };

export default function FakeSafeAreaProvider({ children }) {
  return (
    <SafeAreaProvider initialMetrics={METRICS}>
      <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
    </SafeAreaProvider>
  );
}
