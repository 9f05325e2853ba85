import { type ReactElement, useEffect } from 'react';
import { usePlatformServices } from '../../contexts/ServicesContext';
import { useActions, useAppState } from '../../contexts/StoreContext';
import { ProblemScreen } from '../../screens/ProblemScreen';
import { ProgressBar } from '../Graphics/ProgressBar';
import { Type } from '../Text/Type';
import { deferred, preloadDeferred } from './deferred';
import { RootStack } from './RootStack';

const PRELOAD_AFTER_MS = 250;

const OnboardingScreen = deferred(
  async () => (await import('../../screens/OnboardingScreen')).OnboardingScreen,
);

const UnsavedTabScreen = deferred(
  async () => (await import('../../screens/UnsavedTabScreen')).UnsavedTabScreen,
);

/** The splash stays, unless opening takes long. */
function Opening(): ReactElement | null {
  const fraction = useAppState(state => state.openingProgress);
  if (fraction === null) return null;
  return (
    <ProblemScreen problem="upgrading">
      <ProgressBar fraction={fraction} />
      <Type variant="strong" testID="opening-progress">
        {Math.floor(fraction * 100)}%
      </Type>
    </ProblemScreen>
  );
}

function Closed({ onReopen }: { onReopen(): void }): ReactElement {
  return useAppState(state => state.isUnsaved) ? (
    <UnsavedTabScreen onReopen={onReopen} />
  ) : (
    <ProblemScreen problem="closed" onAction={onReopen} />
  );
}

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
  if (phase === 'closed' && onReopen) return <Closed onReopen={onReopen} />;
  return <Opening />;
}
