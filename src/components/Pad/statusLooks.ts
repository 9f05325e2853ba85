import type { timer } from '../../locales/en/timer';
import type { PadStatus } from '../../store/padState';
import type { ThemeColor } from '../../theme';
import type { IconName } from '../Text/Icon';

interface StatusLook {
  chip: keyof typeof timer.padChip;
  icon: IconName;
  tint: ThemeColor;
}

const NOT_CONNECTED: StatusLook = { chip: 'connect', icon: 'bluetooth', tint: 'text' };
const ON_ITS_WAY: StatusLook = { chip: 'connecting', icon: 'bluetooth-audio', tint: 'text' };

export const STATUS_LOOKS: Record<PadStatus, StatusLook> = {
  idle: NOT_CONNECTED,
  standby: { ...NOT_CONNECTED, chip: 'standby' },
  searching: { ...ON_ITS_WAY, chip: 'searching' },
  choosing: NOT_CONNECTED,
  connecting: ON_ITS_WAY,
  connected: { chip: 'connected', icon: 'bluetooth-connect', tint: 'accent' },
  silent: { chip: 'silent', icon: 'bluetooth-connect', tint: 'gold' },
  lost: { chip: 'lost', icon: 'bluetooth-audio', tint: 'gold' },
  off: { chip: 'off', icon: 'bluetooth-off', tint: 'gold' },
  unavailable: { ...NOT_CONNECTED, icon: 'bluetooth-off' },
  refused: { ...NOT_CONNECTED, icon: 'bluetooth-off' },
  notFound: NOT_CONNECTED,
  unreachable: NOT_CONNECTED,
  unsupported: NOT_CONNECTED,
};
