import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppState } from '../../contexts/StoreContext';
import { useIsPadCounting } from '../../hooks/usePad';
import { Hint } from '../Feedback/Hint';
import { SoundBlockedHint } from './SoundBlockedHint';

/** What a refused permission means for this session. */
export function SessionHints(): ReactElement {
  const { t } = useTranslation();
  const alertsRefused = useAppState(state => state.notifications === 'denied');
  const motionRefused = useAppState(
    ({ sensorAccess, data }) => sensorAccess === 'denied' && data.timer.open?.isSeated === false,
  );
  const hasPad = useIsPadCounting();
  return (
    <>
      <SoundBlockedHint />
      {alertsRefused && <Hint icon="bell-off-outline" text={t('session.alertsRefused')} />}
      {motionRefused && !hasPad && (
        <Hint icon="motion-sensor-off" text={t('session.motionRefused')} />
      )}
    </>
  );
}
