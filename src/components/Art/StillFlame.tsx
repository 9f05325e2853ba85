import type { ReactElement } from 'react';
import { flames } from '../../art/flames';
import { unlit } from '../../art/unlit';
import type { FlameTier } from '../../rules/streak/tiers';
import { ArtFrame, type ArtProps } from './ArtFrame';
import { Picture } from './Picture';

export interface StillFlameProps extends ArtProps {
  tier: FlameTier;
  lit: boolean;
}

export function StillFlame({ tier, lit, size, testID }: StillFlameProps): ReactElement {
  return (
    <ArtFrame size={size} testID={testID}>
      <Picture drawing={lit ? flames[tier] : unlit(flames[tier])} size={size} />
    </ArtFrame>
  );
}
