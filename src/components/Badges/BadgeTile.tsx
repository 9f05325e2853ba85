import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { BadgeStanding } from '../../rules/badges/standing';
import { space } from '../../theme';
import { Tappable } from '../Controls/Tappable';
import { useCardStyle } from '../Layout/Card';
import { Type, useFontSize } from '../Text/Type';
import { BadgeStatus } from './BadgeStatus';
import { Medal } from './Medal';

interface Props {
  standing: BadgeStanding;
  onPress(): void;
}

export function BadgeTile({ standing, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { badge, wonOn } = standing;
  return (
    <Tappable testID="badge-tile" onPress={onPress} style={[useCardStyle(), styles.tile]}>
      <Medal badge={badge} size={54} unlocked={wonOn !== null} />
      <Type variant="strong" size={useFontSize('caption')} centred style={styles.title}>
        {t(`badges.titles.${badge.id}`)}
      </Type>
      <BadgeStatus standing={standing} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', gap: 6, padding: 8, paddingVertical: space.gap },
  title: { flexGrow: 1 },
});
