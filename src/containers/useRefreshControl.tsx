import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { colors } from '../constants/theme';
import { refetchIfOnline, type QueryState } from './QueryView';

/** Returns a `refreshControl` that spins for the user's pull only, not for background refetches. */
export function useRefreshControl(query: QueryState<unknown>): ReactElement<RefreshControlProps> {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    await refetchIfOnline(query);
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      colors={[colors.accent]}
      tintColor={colors.textSecondary}
    />
  );
}
