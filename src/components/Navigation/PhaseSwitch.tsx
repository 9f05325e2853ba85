import { type ReactElement, useEffect } from 'react';
import { usePlatformServices } from '../../contexts/ServicesContext';
import { useActions, useAppState } from '../../contexts/StoreContext';
import { ProblemScreen } from '../../screens/ProblemScreen';
import { deferred, preloadDeferred } from './deferred';
import { RootStack } from './RootStack';

const PRELOAD_AFTER_MS = 250;

const OnboardingScreen = deferred(
  async () => (await import('../../screens/OnboardingScreen')).OnboardingScreen,
);

export function PhaseSwitch({ onReopen }: { onReopen?(): void }): ReactElement | null {
  const { device } = usePlatformServices();
  const { open } = useActions();
  const phase = useAppState(state => state.phase);
  const isOpening = phase === 'opening';

  useEffect(() => {
    if (isOpening) return;
    void device.hideSplash();
    const timer = setTimeout(() => void preloadDeferred(), PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [device, isOpening]);

  if (phase === 'ready') return <RootStack />;
  if (phase === 'onboarding') return <OnboardingScreen />;
  if (phase === 'unreadable') return <ProblemScreen problem="unreadable" onAction={open} />;
  if (phase === 'newer') return <ProblemScreen problem="newer" />;
  if (phase === 'closed' && onReopen) return <ProblemScreen problem="closed" onAction={onReopen} />;
  return null;
}
