import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';

/** Calls `refreshData`, which must be stable, when the screen gains focus online and when it reconnects. */
export function useOnlineRefresh(refreshData: () => Promise<void>): void {
  const isOnline = useIsOnline();
  useFocusEffect(
    useCallback(() => {
      if (isOnline) void refreshData();
    }, [isOnline, refreshData]),
  );
}
