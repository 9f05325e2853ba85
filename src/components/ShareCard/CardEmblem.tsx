import type { ReactElement } from 'react';
import { emblemArt } from '../../art/tomato';
import type { PosterEmblem } from '../../format/posters/poster';
import { TOP_LEVEL } from '../../rules/experience/levels';
import { ArtFrame } from '../Art/ArtFrame';
import { Emblem } from '../Art/Emblem';
import { Picture } from '../Art/Picture';
import { StillFlame } from '../Art/StillFlame';
import { Medal } from '../Badges/Medal';

export function CardEmblem({ emblem, size }: { emblem: PosterEmblem; size: number }): ReactElement {
  switch (emblem.kind) {
    case 'level':
      return <Emblem level={emblem.level} size={size} />;
    case 'goldenTomato':
      return (
        <ArtFrame size={size}>
          <Picture drawing={emblemArt(TOP_LEVEL).drawing} size={size} />
        </ArtFrame>
      );
    case 'flame':
      return <StillFlame tier={emblem.tier} lit size={size} />;
    case 'badge':
      return <Medal badge={emblem.badge} size={size} unlocked />;
  }
}
