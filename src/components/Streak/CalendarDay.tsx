import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useColors } from '../../contexts/ThemeContext';
import { useFormats } from '../../hooks/useFormats';
import type { MarkedDay } from '../../rules/streak/dayMarks';
import { size, type ThemeColor } from '../../theme';
import { Tappable, type TappableProps } from '../Controls/Tappable';
import { layout } from '../Layout/layout';
import { Icon } from '../Text/Icon';
import { Type, useFontSize } from '../Text/Type';

const BAND = 38;
const DISC = 32;
/** Two digits of this size still fit the disc. */
const LARGEST_NUMBER = 19;

export interface Band {
  color: ThemeColor;
  starts: boolean;
  ends: boolean;
}

interface Props extends TappableProps {
  day: MarkedDay;
  band: Band | null;
  /** The question after a miss is about this day. */
  isAsked: boolean;
  /** Its place in the range that the user is picking. */
  chosen: 'end' | 'within' | null;
}

function inkOf({ day, isAsked, chosen }: Pick<Props, 'day' | 'isAsked' | 'chosen'>): ThemeColor {
  if (chosen === 'end') return 'onButton';
  if (day.mark === 'counted') return 'onStreak';
  if (chosen || isAsked || day.mark === 'open') return 'text';
  if (day.band || day.mark === 'timeOff') return 'onEmber';
  return day.mark === 'missed' || day.isToday ? 'secondary' : 'faint';
}

function useSpokenName({ day, chosen }: Pick<Props, 'day' | 'chosen'>): string {
  const { t } = useTranslation();
  return compact([
    day.isToday && t('common.today'),
    useFormats().date(day.date, 'day'),
    day.mark !== 'blank' && t(`streak.calendar.marks.${day.mark}`),
    day.band === 'live' && t('streak.calendar.inStreak'),
    chosen && t('streak.calendar.chosen'),
  ]).join(', ');
}

/** A disc is counted, a moon is time off, a dash a day off, a broken ring missed, and a ring today. */
export function CalendarDay({ day, band, isAsked, chosen, ...rest }: Props): ReactElement {
  const colors = useColors();
  const numberSize = Math.min(useFontSize('caption') + 1, LARGEST_NUMBER);
  const { mark, isToday } = day;
  const isPicked = chosen === 'end';
  const disc = isPicked ? colors.button : mark === 'counted' && colors.streak;
  const ink = inkOf({ day, isAsked, chosen });
  return (
    <Tappable
      aria-label={useSpokenName({ day, chosen })}
      style={[layout.centre, styles.cell]}
      {...rest}
    >
      {band && (
        <View
          style={[
            styles.band,
            band.starts && styles.bandStart,
            band.ends && styles.bandEnd,
            { backgroundColor: colors[band.color] },
          ]}
        />
      )}
      {disc && <View style={[styles.disc, isToday && styles.inRing, { backgroundColor: disc }]} />}
      {mark === 'missed' && !isPicked && (
        <View
          style={[
            styles.disc,
            styles.broken,
            isAsked
              ? { borderColor: colors.flameTip, borderWidth: 2 }
              : { borderColor: colors.outline },
          ]}
        />
      )}
      {isToday && <View style={[styles.ring, { borderColor: colors.text }]} />}
      {mark === 'timeOff' && <Icon name="weather-night" size={15} color={ink} />}
      <Type variant="figure" size={mark === 'timeOff' ? 11 : numberSize} color={ink}>
        {Number(day.date.slice(-2))}
      </Type>
      {mark === 'dayOff' && <View style={[styles.dash, { backgroundColor: colors[ink] }]} />}
    </Tappable>
  );
}

const circle = (diameter: number): ViewStyle => ({
  position: 'absolute',
  width: diameter,
  height: diameter,
  borderRadius: diameter / 2,
});

const styles = StyleSheet.create({
  cell: { flex: 1, height: size.target, borderRadius: size.target / 2 },
  // It laps the next cell, or a seam would show where a cell ends between two pixels.
  band: { position: 'absolute', height: BAND, left: 0, right: -1 },
  bandStart: {
    left: '50%',
    marginLeft: -BAND / 2,
    borderTopLeftRadius: BAND / 2,
    borderBottomLeftRadius: BAND / 2,
  },
  bandEnd: {
    right: '50%',
    marginRight: -BAND / 2,
    borderTopRightRadius: BAND / 2,
    borderBottomRightRadius: BAND / 2,
  },
  disc: circle(DISC),
  inRing: circle(DISC - 2),
  broken: { borderWidth: 1, borderStyle: 'dashed' },
  ring: { ...circle(BAND), borderWidth: 2 },
  dash: { position: 'absolute', bottom: 11, width: 10, height: 2, borderRadius: 1 },
});
