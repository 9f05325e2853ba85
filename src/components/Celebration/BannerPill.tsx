import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import { useColors } from '../../contexts/ThemeContext';
import { useFormats } from '../../hooks/useFormats';
import { useStillMotion } from '../../hooks/useStillMotion';
import type { Reward } from '../../rules/awards/rewards';
import { size, space } from '../../theme';
import { Tappable } from '../Controls/Tappable';
import { layout } from '../Layout/layout';
import { Type } from '../Text/Type';
import { Burst } from './Burst';
import { RewardArt } from './RewardArt';
import { rewardText } from './rewardText';

const ART = 34;

const AWAY = { opacity: 0, transform: [{ translateY: -size.control }] };
const IN_PLACE = { opacity: 1, transform: [{ translateY: 0 }] };
const DROP_BY = css.keyframes({ '0%': AWAY, '5%': IN_PLACE, '95%': IN_PLACE, '100%': AWAY });

interface Props {
  rewards: Reward[];
  stayMs: number;
  onPress(): void;
}

export function BannerPill({ rewards, stayMs, onPress }: Props): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  const { raised, goldFill, scrim } = useColors();
  const look = { backgroundColor: raised, borderColor: goldFill, boxShadow: `0 4px 18px ${scrim}` };
  const still = useStillMotion();
  // Of several levels or routes, the picture shows the furthest.
  const pictured = rewards.findLast(({ kind }) => kind === rewards[0]?.kind);
  if (!pictured) return null;

  const title =
    rewards.length > 1
      ? t('rewards.several', { count: rewards.length })
      : rewardText(pictured, formats).occasion;
  return (
    <Animated.View
      style={[
        styles.bounds,
        !still && { animationName: DROP_BY, animationDuration: stayMs, animationFillMode: 'both' },
      ]}
    >
      <Tappable
        testID="reward-banner"
        accessibilityHint={t('rewards.showDetail')}
        onPress={onPress}
        style={[layout.row, styles.pill, look]}
      >
        <Burst entrance="playing" size={ART} delayMs={150}>
          <RewardArt reward={pictured} size={ART} />
        </Burst>
        <View style={layout.shrink}>
          <Type variant="label" color="gold">
            {title}
          </Type>
          <Type variant="strong" numberOfLines={rewards.length > 1 ? 1 : 2}>
            {rewards.map(reward => rewardText(reward, formats).name).join(', ')}
          </Type>
        </View>
      </Tappable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bounds: { maxWidth: '100%' },
  pill: {
    gap: space.tight,
    minHeight: size.target,
    maxWidth: size.column,
    borderWidth: 1,
    borderRadius: size.target / 2,
    paddingVertical: 5,
    paddingLeft: space.gap,
    paddingRight: space.gutter,
  },
});
