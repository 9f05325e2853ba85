import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../../contexts/TextScaleContext';
import { clockText } from '../../format/clockText';
import { noteText } from '../../format/labels';
import { useFormats } from '../../hooks/useFormats';
import type { OutingTotals } from '../../rules/summary/outing';
import { radius, size } from '../../theme';
import { Tappable } from '../Controls/Tappable';
import { Icon } from '../Text/Icon';
import { Type } from '../Text/Type';

interface Props {
  totals: OutingTotals;
  onEdit(): void;
}

/** Time, steps and distance, with no boxes. The steps are the way to Edit. */
export function OutingFigures({ totals, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const note = noteText(totals.stepsNote);
  const half = useLargeText() && styles.half;
  const figure = [styles.figure, half];
  return (
    <View style={styles.row}>
      <View accessible style={figure}>
        <Type variant="figure" testID="summary-duration">
          {clockText(totals.activeSec)}
        </Type>
        <Type variant="caption">{t('summary.active')}</Type>
      </View>
      <Tappable
        testID="edit-steps"
        accessibilityHint={t('mending.edit')}
        onPress={onEdit}
        style={[styles.figure, half || styles.wide]}
      >
        <View style={styles.editable}>
          <Type variant="figure" testID="summary-steps">
            {formats.number(totals.steps)}
          </Type>
          <Icon name="pencil" size={16} color="accent" />
        </View>
        <Type variant="caption" centred>
          {t('summary.steps')}
          {note && `, ${note}`}
        </Type>
      </Tappable>
      <View accessible style={figure}>
        <Type variant="figure" testID="summary-distance">
          {formats.distance(totals.distanceM)}
        </Type>
        <Type variant="caption">{formats.distanceUnit}</Type>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8, marginHorizontal: -8, marginTop: -4 },
  wide: { flexBasis: '38%' },
  half: { flexBasis: '45%' },
  figure: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: size.target,
    alignItems: 'center',
    borderRadius: radius.pill,
  },
  editable: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
