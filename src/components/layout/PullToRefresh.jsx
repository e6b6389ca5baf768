import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from 'react-native-paper';

/** The `refreshControl` of a list. It spins until `onRefresh` settles, and not for background requests. */
export default function PullToRefresh({ onRefresh, ...controlProps }) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      colors={[colors.accent]}
      tintColor={colors.accent}
      {...controlProps}
    />
  );
}
