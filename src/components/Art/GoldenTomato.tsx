import type { ReactElement } from 'react';
import { goldenTomato } from '../../art/goldenTomato';
import { ArtFrame, type ArtProps } from './ArtFrame';
import { MovingPicture } from './MovingPicture';
import { usePlayback } from './usePlayback';

/** Level 12's emblem, which bounces in a sunburst for a while. */
export function GoldenTomato({
  size,
  visible = true,
  testID,
}: ArtProps & { visible?: boolean }): ReactElement {
  const playback = usePlayback(visible);
  return (
    <ArtFrame size={size} testID={testID} onTouch={playback.replay}>
      <MovingPicture
        name="goldenTomato"
        opening="stir"
        still={goldenTomato}
        size={size}
        playback={playback}
      />
    </ArtFrame>
  );
}
