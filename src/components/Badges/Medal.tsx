import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { emptyMedal, medal } from '../../art/medal';
import { useColors } from '../../contexts/ThemeContext';
import type { Badge } from '../../rules/badges/catalog';
import { artColors } from '../../theme';
import { ArtFrame } from '../Art/ArtFrame';
import { Picture } from '../Art/Picture';
import { layout } from '../Layout/layout';
import { Icon } from '../Text/Icon';

interface Props {
  badge: Badge;
  size: number;
  unlocked: boolean;
}

export function Medal({ badge, size, unlocked }: Props): ReactElement {
  const { raised } = useColors();
  const metal = artColors.metals[badge.metal];
  const drawing = unlocked ? medal(metal) : emptyMedal(metal, raised);
  return (
    <ArtFrame size={size}>
      <Picture drawing={drawing} size={size} />
      <View style={[StyleSheet.absoluteFill, layout.centre]}>
        <Icon
          name={badge.icon}
          size={Math.round(size * 0.46)}
          color={unlocked ? 'onMedal' : 'faint'}
        />
      </View>
    </ArtFrame>
  );
}
