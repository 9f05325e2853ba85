import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../../contexts/TextScaleContext';
import { useFormats } from '../../hooks/useFormats';
import type { BadgeStanding } from '../../rules/badges/standing';
import { radius, size } from '../../theme';
import { Tappable } from '../Controls/Tappable';
import { ProgressBar } from '../Graphics/ProgressBar';
import { layout } from '../Layout/layout';
import { Type } from '../Text/Type';
import { badgeProgressText, badgeRule } from './badgeText';
import { Medal } from './Medal';

interface Props {
  standing: BadgeStanding;
  onPress(): void;
}

/** A badge within reach, with what it asks for. */
export function NearBadge({ standing, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { badge, current, target } = standing;
  return (
    <Tappable testID="badge-near" onPress={onPress} style={[layout.row, styles.row]}>
      {!useLargeText() && <Medal badge={badge} size={size.target} unlocked={false} />}
      <View style={[layout.fill, styles.text]}>
        <View style={layout.spread}>
          <Type variant="strong" style={layout.shrink}>
            {t(`badges.titles.${badge.id}`)}
          </Type>
          <Type variant="caption" color="text" style={layout.shrink}>
            {badgeProgressText(standing, formats)}
          </Type>
        </View>
        <ProgressBar fraction={current / target} height={5} />
        <Type variant="caption">{badgeRule(badge, formats)}</Type>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { padding: 6, borderRadius: radius.pill },
  text: { gap: 4 },
});
