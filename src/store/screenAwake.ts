import type { StateKeeper } from './StateKeeper';

/** In pad mode the screen stays on from Start to the block's end, breaks included. */
export function keepScreenAwake(keeper: StateKeeper): void {
  keeper.state.subscribe(
    ({ phase, data, inForeground }) =>
      phase === 'ready' &&
      inForeground &&
      data.settings.walkingPadMode &&
      data.timer.block !== null,
    awake => keeper.services.device.keepScreenAwake(awake),
  );
}
