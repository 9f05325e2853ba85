import type { ReactElement } from 'react';
import { emblemArt } from '../../art/tomato';
import { ArtFrame, type ArtProps } from './ArtFrame';
import { EmblemNumber } from './EmblemNumber';
import { Picture } from './Picture';

/** A level's tomato, with its number. */
export function Emblem({ level, size, testID }: ArtProps & { level: number }): ReactElement {
  const { drawing, ink } = emblemArt(level);
  return (
    <ArtFrame size={size} testID={testID}>
      <Picture drawing={drawing} size={size} />
      <EmblemNumber level={level} color={ink} tomatoSize={size} />
    </ArtFrame>
  );
}
