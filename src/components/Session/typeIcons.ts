import type { SessionType } from '../../model/session';
import type { IconName } from '../Text/Icon';

export const TYPE_ICONS: Record<SessionType, IconName> = {
  quick: 'lightning-bolt',
  pad: 'walk',
  street: 'road-variant',
  endOfDay: 'weather-sunset',
};
