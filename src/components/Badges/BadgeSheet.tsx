import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import { useIsSideways } from '../../hooks/useIsSideways';
import type { BadgeStanding } from '../../rules/badges/standing';
import { space } from '../../theme';
import { Button } from '../Controls/Button';
import { Sheet } from '../Overlays/Sheet';
import { Type } from '../Text/Type';
import { BadgeStatus } from './BadgeStatus';
import { badgeRule } from './badgeText';
import { Medal } from './Medal';

interface Props {
  standing: BadgeStanding;
  onShare(): void;
  onClose(): void;
}

export function BadgeSheet({ standing, onShare, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { badge, wonOn } = standing;
  const title = t(`badges.titles.${badge.id}`);
  return (
    <Sheet label={title} onClose={onClose}>
      <View testID="badge-sheet" style={styles.badge}>
        <Medal badge={badge} size={useIsSideways() ? 52 : 96} unlocked={wonOn !== null} />
        <Type variant="label" centred>
          {t(`badges.metals.${badge.metal}`)} · {t(`badges.kinds.${badge.kind}`)}
        </Type>
        <Type variant="title" role="heading" centred>
          {title}
        </Type>
        <Type centred>{badgeRule(badge, formats)}</Type>
        <BadgeStatus standing={standing} large />
      </View>
      {wonOn !== null && (
        <Button
          icon="share-variant"
          label={t('badges.share')}
          testID="badge-share"
          onPress={onShare}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', gap: space.tight, paddingBottom: space.tight },
});
