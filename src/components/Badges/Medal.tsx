import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColors } from '../../contexts/ThemeContext';
import type { Badge } from '../../rules/badges/catalog';
import { Icon } from '../Text/Icon';
import { layout } from '../Layout/layout';

interface Props {
  badge: Badge;
  size: number;
  unlocked: boolean;
}

export function Medal({ badge, size, unlocked }: Props): ReactElement {
  const colors = useColors();
  const disc = {
    width: size,
    height: size,
    borderRadius: size / 2,
    borderWidth: Math.round(size / 16),
    backgroundColor: unlocked ? colors.medal : colors.raised,
    borderColor: unlocked ? colors.medalRim : colors.border,
  };
  return (
    <View style={[layout.centre, disc]}>
      <Icon
        name={badge.icon}
        size={Math.round(size * 0.52)}
        color={unlocked ? 'onStreak' : 'faint'}
      />
    </View>
  );
}
