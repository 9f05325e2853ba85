import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import type { DayEntry } from '../../rules/stats/entries';
import { layout } from '../Layout/layout';
import { Icon } from '../Text/Icon';
import { Type } from '../Text/Type';

const LOOKS = {
  outsideSteps: { name: 'shoe-print', color: 'secondary' },
  goalMet: { name: 'bullseye-arrow', color: 'gold' },
} as const;

interface Props {
  entry: DayEntry;
  showsDate: boolean;
}

/** It lines up with the sessions' rows, but has no box, since it leads nowhere. */
export function DayEntryRow({ entry: { kind, date, steps, xp }, showsDate }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const count = t('common.stepCount', { count: steps, steps: formats.number(steps) });
  return (
    <View accessible testID="day-row" style={[layout.row, styles.row]}>
      <Icon {...LOOKS[kind]} size={24} />
      <View style={layout.fill}>
        <View style={layout.spread}>
          <Type variant="strong" style={layout.shrink}>
            {t(`stats.entries.${kind}`)}
          </Type>
          <Type variant="strong" color="accent">
            {t('common.xpGain', { xp: formats.number(xp) })}
          </Type>
        </View>
        <Type variant="caption">
          {showsDate ? `${formats.date(date, 'dayAndMonth')} · ${count}` : count}
        </Type>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 4, paddingHorizontal: 15 } });
