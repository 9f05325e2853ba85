import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clockText } from '../../format/clockText';
import { noteText } from '../../format/labels';
import { useFormats } from '../../hooks/useFormats';
import type { OutingTotals } from '../../rules/summary/outing';
import { radius, size } from '../../theme';
import { Tappable } from '../Controls/Tappable';
import { layout } from '../Layout/layout';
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
  return (
    <View style={layout.tiles}>
      <View accessible style={styles.figure}>
        <Type variant="figure" testID="summary-duration">
          {clockText(totals.activeSec)}
        </Type>
        <Type variant="caption">{t('summary.active')}</Type>
      </View>
      <Tappable
        testID="edit-steps"
        accessibilityHint={t('mending.edit')}
        onPress={onEdit}
        style={styles.figure}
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
      <View accessible style={styles.figure}>
        <Type variant="figure" testID="summary-distance">
          {formats.distance(totals.distanceM)}
        </Type>
        <Type variant="caption">{formats.distanceUnit}</Type>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {
    flexGrow: 1,
    minWidth: 70,
    maxWidth: '100%',
    minHeight: size.target,
    alignItems: 'center',
    borderRadius: radius.pill,
  },
  editable: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
