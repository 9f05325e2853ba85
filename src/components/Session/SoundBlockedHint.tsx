import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { usePlatformServices } from '../../contexts/ServicesContext';
import { Hint } from '../Feedback/Hint';

export function SoundBlockedHint(): ReactElement | null {
  const { t } = useTranslation();
  const isBlocked = useStore(usePlatformServices().alerts.soundIsBlocked);
  return isBlocked ? <Hint icon="volume-off" text={t('notifications.soundBlocked')} /> : null;
}
