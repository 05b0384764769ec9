import React, { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../../styles';

/** Returns the `refreshControl` of a list. Its spinner shows until the result of `refreshList` resolves. */
export function useRefreshControl(refreshList: () => unknown): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await refreshList();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.foregroundSecondary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.cardBackground}
    />
  );
}
