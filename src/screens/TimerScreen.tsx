import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../components/Controls/Button';
import { Screen } from '../components/Layout/Screen';
import { SessionChooser } from '../components/Timer/SessionChooser';
import { ReturnButton, SessionInProgress } from '../components/Timer/SessionInProgress';
import { StepsToday } from '../components/Timer/StepsToday';
import { TimerHeader } from '../components/Timer/TimerHeader';
import { TodaySessions } from '../components/Timer/TodaySessions';
import { useActions } from '../contexts/StoreContext';
import { useTextScale } from '../contexts/TextScaleContext';
import { useHasOpenSession } from '../hooks/useLive';
import { usePinsFooter } from '../hooks/usePinsFooter';
import { usePlanChoice } from '../hooks/usePlanChoice';

/** In a shorter window, Start would sit below the fold. */
const FULL_HEIGHT = 700;

export function TimerScreen(): ReactElement {
  const { t } = useTranslation();
  const { start } = useActions();
  const choice = usePlanChoice();
  const isRunning = useHasOpenSession();
  const { top, bottom } = useSafeAreaInsets();
  const isShort = (useWindowDimensions().height - top - bottom) / useTextScale() < FULL_HEIGHT;
  const pinsButton = usePinsFooter() && isShort;

  const button = isRunning ? (
    <ReturnButton testID="return-to-session" />
  ) : (
    <Button
      icon="play"
      label={t('timer.start')}
      testID="start-session"
      onPress={() => start(choice.plan)}
    />
  );

  return (
    <Screen inTabs footer={pinsButton && button}>
      <TimerHeader />
      <StepsToday compact={isShort} />
      {isRunning ? <SessionInProgress /> : <SessionChooser {...choice} />}
      {!pinsButton && button}
      <TodaySessions isRunning={isRunning} />
    </Screen>
  );
}
