import type { SessionType } from '../../storage/sessionSchemas';
import type { IconName } from '../Common/Icon';

export const TYPE_ICONS: Record<SessionType, IconName> = {
  quick: 'lightning-bolt',
  pad: 'walk',
  street: 'road-variant',
  endOfDay: 'weather-sunset',
};
