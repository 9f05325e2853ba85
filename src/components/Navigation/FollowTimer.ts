import {
  type NavigationContainerRef,
  type StackActionType,
  StackActions,
} from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useAppStore } from '../../contexts/StoreContext';
import { i18n } from '../../locales/i18n';
import type { AppState, StateStore } from '../../store/state';
import { endTyping, isTyping } from '../Controls/typing';
import { showToast } from '../Feedback/Toasts';
import { isDialogOpen } from '../Overlays/openDialogs';
import type { StackRoutes } from './routes';

type Navigation = NavigationContainerRef<StackRoutes>;
type TimerRoute = 'ActiveSession' | 'Summary' | null;

/** These two screens follow the timer, since a block can end with no tap, or across a restart. */
export function timerRoute({ data: { timer } }: AppState): TimerRoute {
  if (timer.block) return 'ActiveSession';
  return timer.summary ? 'Summary' : null;
}

/** What the user is working in is never covered or closed: the move waits until they leave it. */
function moveTo(route: TimerRoute, top: string | undefined): StackActionType | 'stay' | 'wait' {
  if (top === 'ActiveSession' || top === 'Summary') {
    return route ? StackActions.replace(route) : StackActions.popTo('Tabs', { screen: 'timer' });
  }
  const isInForm = isTyping() || isDialogOpen();
  if (top !== 'Tabs' || (route === 'Summary' && isInForm)) return 'wait';
  return route ? StackActions.push(route) : 'stay';
}

function follower(state: StateStore, navigation: Navigation): () => void {
  let wanted = timerRoute(state.getState());
  let reached = wanted;
  return () => {
    const wantedBefore = wanted;
    wanted = timerRoute(state.getState());
    if (wanted === reached || !navigation.isReady()) return;
    const move = moveTo(wanted, navigation.getRootState()?.routes.at(-1)?.name);
    if (move !== 'wait') {
      reached = wanted;
      if (move !== 'stay') navigation.dispatch(move);
    } else if (wanted === 'Summary' && wanted !== wantedBefore) {
      showToast('success', i18n.t('session.over'), { detail: i18n.t('session.summaryWaits') });
    }
  };
}

/** Put it before the screens. It then hears a change first, and the screen it covers draws nothing. */
export function FollowTimer({ navigation }: { navigation: Navigation }): null {
  const { state } = useAppStore();
  useLayoutEffect(() => {
    const follow = follower(state, navigation);
    function onLeavingScreen(): void {
      endTyping();
      follow();
    }
    const stops = [state.subscribe(follow), navigation.addListener('state', onLeavingScreen)];
    return () => stops.forEach(stop => stop());
  }, [state, navigation]);
  return null;
}
