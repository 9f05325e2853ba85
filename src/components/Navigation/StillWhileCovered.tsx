import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useLayoutEffect, useState } from 'react';
import { createStore } from 'zustand';
import { subscribeWithSelector } from 'zustand/middleware';
import { StoreContext, useAppStore } from '../../contexts/StoreContext';

/** Its screen sees no change of state while out of view, so it costs nothing until it is back. */
export function StillWhileCovered({ children }: { children: ReactNode }): ReactElement {
  const { state, actions } = useAppStore();
  const navigation = useNavigation();
  const isInView = useIsFocused();
  const [seen] = useState(() => ({
    actions,
    state: createStore(subscribeWithSelector(() => state.getState())),
  }));

  useLayoutEffect(() => {
    if (!isInView) return;
    function catchUp(): void {
      // The change itself may just have covered the screen.
      if (navigation.isFocused()) seen.state.setState(state.getState(), true);
    }
    catchUp();
    return state.subscribe(catchUp);
  }, [state, seen, navigation, isInView]);

  return <StoreContext value={seen}>{children}</StoreContext>;
}
