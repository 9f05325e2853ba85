import { clamp } from 'es-toolkit';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsSideways } from '../../hooks/useIsSideways';
import { size, space } from '../../theme';

/** In a shorter window, the planner is packed tighter to stay in view. */
const FULL_HEIGHT = 770;
/** The height of all that shares the picture's column, the tab bar included. */
const SURROUNDINGS = { usual: 556, compact: 496, sideways: 196 };
/** How much lower a running timer's card is than the planner. */
const FREED_BY_PLANNER = 80;
/** The start of today's sessions comes into view once the picture has its fair height. */
const TODAY_HEIGHT = 56;
const PICTURE_HEIGHT = { min: 116, fair: 140, max: 240 };

export interface TimerFit {
  isSideways: boolean;
  compact: boolean;
  /** The width of a column. */
  width: number;
  pictureHeight: number;
}

/** The landscape takes the height that the rest of the Timer leaves. */
export function useTimerFit(showsPlanner: boolean): TimerFit {
  const window = useWindowDimensions();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isSideways = useIsSideways();
  const height = window.height - top - bottom;
  const compact = height < FULL_HEIGHT;
  const upright = compact ? 'compact' : 'usual';
  const freed = showsPlanner || isSideways ? 0 : FREED_BY_PLANNER;
  const spare = height + freed - SURROUNDINGS[isSideways ? 'sideways' : upright];
  const forToday = spare - TODAY_HEIGHT >= PICTURE_HEIGHT.fair && !isSideways ? TODAY_HEIGHT : 0;
  const column = (window.width - left - right) / (isSideways ? 2 : 1);
  return {
    isSideways,
    compact,
    width: Math.min(column, size.column) - 2 * space.gutter,
    pictureHeight: clamp(spare - forToday, PICTURE_HEIGHT.min, PICTURE_HEIGHT.max),
  };
}
