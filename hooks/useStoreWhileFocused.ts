import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

/**
 * Like zustand's useStore, but a covered screen does not render again until it regains focus.
 * `selector` must return a stable value; wrap one that builds an object or array in useShallow.
 */
export function useStoreWhileFocused<State, Selection>(
  store: StoreApi<State>,
  selector: (state: State) => Selection,
): Selection {
  const navigation = useContext(NavigationContext);

  const subscribe = useCallback(
    (notifyChange: () => void) => {
      if (!navigation) return store.subscribe(notifyChange);
      const removeFocusListener = navigation.addListener('focus', notifyChange);
      const unsubscribe = store.subscribe(() => {
        if (navigation.isFocused()) notifyChange();
      });
      return () => {
        removeFocusListener();
        unsubscribe();
      };
    },
    [navigation, store],
  );

  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
