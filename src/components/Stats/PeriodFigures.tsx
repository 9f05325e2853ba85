import { chunk } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTextScale } from '../../contexts/TextScaleContext';
import { figureWidth } from '../../format/figureWidth';
import { totalsNote } from '../../format/labels';
import { useFormats } from '../../hooks/useFormats';
import type { Totals } from '../../model/history';
import { space } from '../../theme';
import { layout } from '../Layout/layout';
import { FigureNote } from '../Text/Figures';
import { Type, useFontSize } from '../Text/Type';

const NARROWEST = 70;

/** Focus time leads. The other totals share a line, or wrap in pairs. */
export function PeriodFigures({ totals }: { totals: Totals }): ReactElement {
  const { t } = useTranslation();
  const { number, distance, distanceUnit, duration } = useFormats();
  const { focusSec, steps, distanceM, xp, sessionsCompleted } = totals;
  const note = totalsNote(totals);
  const figures = [
    { id: 'steps', value: number(steps), name: t('stats.figures.steps') },
    { id: 'distance', value: distance(distanceM), name: distanceUnit },
    { id: 'xp', value: number(xp), name: t('common.xp') },
    { id: 'sessions', value: number(sessionsCompleted), name: t('stats.figures.sessions') },
  ];
  const widestEm = Math.max(...figures.map(({ value }) => figureWidth(value)));
  const width = Math.ceil(
    Math.max(NARROWEST * useTextScale(), widestEm * useFontSize('heading') + space.tight),
  );
  return (
    <View style={styles.figures}>
      <View accessible style={layout.centre}>
        <Type variant="display" color="accent" testID="stats-focus">
          {duration(focusSec)}
        </Type>
        <Type variant="label">{t('stats.focusTime')}</Type>
      </View>
      <View style={styles.pairs}>
        {chunk(figures, 2).map((pair, index) => (
          <View key={index} style={[styles.pair, { width: 2 * width }]}>
            {pair.map(({ id, value, name }) => (
              <View key={id} accessible style={[styles.figure, { width }]}>
                <Type variant="heading" testID={`stats-${id}`}>
                  {value}
                </Type>
                <Type variant="caption">{name}</Type>
              </View>
            ))}
          </View>
        ))}
      </View>
      <FigureNote note={note && t('stats.stepsNote', { note })} />
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { gap: space.tight },
  pairs: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.tight },
  pair: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%' },
  figure: { flexGrow: 1, alignItems: 'center' },
});
