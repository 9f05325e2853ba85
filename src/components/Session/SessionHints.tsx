import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppState } from '../../contexts/StoreContext';
import { Hint } from '../Feedback/Hint';

/** What a refused permission means for this session. */
export function SessionHints(): ReactElement {
  const { t } = useTranslation();
  const alertsRefused = useAppState(state => state.notifications === 'denied');
  const motionRefused = useAppState(state => state.sensorAccess === 'denied');
  return (
    <>
      {alertsRefused && <Hint icon="bell-off-outline" text={t('session.alertsRefused')} />}
      {motionRefused && <Hint icon="motion-sensor-off" text={t('session.motionRefused')} />}
    </>
  );
}
