import { useCallback, useState, type ReactElement } from 'react';
import { FLAME_BLEED, flames } from '../../art/flames';
import { unlit } from '../../art/unlit';
import { ArtFrame } from './ArtFrame';
import { MovingPicture } from './MovingPicture';
import type { StillFlameProps } from './StillFlame';
import { usePlayback } from './usePlayback';

interface FlameProps extends StillFlameProps {
  /** False stops all drawing, as on a screen that has lost focus. */
  visible?: boolean;
  /** A change replays it, as a touch does. A button around the flame can count its presses here. */
  replayKey?: number;
}

/** Grey and still, or lit and flickering for a while. It ignites if it is lit while in view. */
export function Flame({
  tier,
  lit,
  size,
  visible = true,
  replayKey,
  testID,
}: FlameProps): ReactElement {
  const playback = usePlayback(visible, [tier, lit, replayKey].join());
  const { allowed } = playback;

  // Any later change restarts the player, and must not replay the ignition.
  const [shown, setShown] = useState({ tier, lit, allowed, ignites: false });
  if (shown.tier !== tier || shown.lit !== lit || shown.allowed !== allowed) {
    setShown({ tier, lit, allowed, ignites: lit && !shown.lit && allowed });
  }
  const { ignites } = shown;
  // A day that counts must not look grey for long because the player is slow.
  const skipIgnition = useCallback(() => setShown(last => ({ ...last, ignites: false })), []);

  const opening = ignites ? 'ignite' : 'stir';
  return (
    <ArtFrame size={size} testID={testID} onTouch={playback.replay}>
      <MovingPicture
        name={tier}
        opening={lit ? opening : null}
        still={lit && !ignites ? flames[tier] : unlit(flames[tier])}
        size={size}
        bleed={FLAME_BLEED}
        playback={playback}
        onLateStart={ignites ? skipIgnition : undefined}
      />
    </ArtFrame>
  );
}
