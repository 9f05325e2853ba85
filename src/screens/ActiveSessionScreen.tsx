import type { ReactElement } from 'react';
import { ScreenFrame } from '../components/Layout/Screen';
import { PadLayout } from '../components/Session/PadLayout';
import { RingLayout } from '../components/Session/RingLayout';
import { useHasOpenSession } from '../hooks/useLive';
import { useSetting } from '../hooks/useRecords';

export function ActiveSessionScreen(): ReactElement {
  const Layout = useSetting('walkingPadMode') ? PadLayout : RingLayout;
  // The screen outlives its session for as long as it takes to slide away.
  return useHasOpenSession() ? <Layout /> : <ScreenFrame />;
}
