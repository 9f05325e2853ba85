import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTextScale } from '../../contexts/TextScaleContext';
import { size, space } from '../../theme';
import type { StatusProps } from './status';

export const CONTROLS_WIDTH = 104;
/** Under these heights a window has none to spare. */
const ROOMY = { wide: 480, upright: 700 };
/** From this size up, large print enlarges the small text too. */
const LAPTOP = { width: 1000, height: 640, textScale: 1.3 };

/** What the window leaves for a session's clock and figures. */
export interface Room {
  width: number;
  /** With the margins and the controls. */
  frameWidth: number;
  /** The header and the controls take a part of it. */
  height: number;
  /** The controls stand beside the rest, and not below it. */
  isWide: boolean;
  isShort: boolean;
  textScale: number;
}

export interface LayoutProps extends StatusProps {
  room: Room;
}

/** Without large print, a window that is tall enough shows a centred column. */
export function useRoom(isLargePrint: boolean): Room {
  const window = useWindowDimensions();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const height = window.height - top - bottom;
  const fillsWindow = isLargePrint || height < ROOMY.wide;
  const frameWidth = Math.min(window.width - left - right, fillsWindow ? Infinity : size.column);
  const isWide = frameWidth > height;
  const isLaptop = frameWidth >= LAPTOP.width && height >= LAPTOP.height;
  const userScale = useTextScale();
  return {
    width: frameWidth - 2 * space.gutter - (isWide ? CONTROLS_WIDTH : 0),
    frameWidth,
    height,
    isWide,
    isShort: height < ROOMY[isWide ? 'wide' : 'upright'],
    textScale: isLaptop ? Math.max(userScale, LAPTOP.textScale) : userScale,
  };
}
