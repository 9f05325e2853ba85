import { noop } from 'es-toolkit';
import type { RememberedPad } from '../model/pad';
import type { PadConnection } from './PadConnection';
import { NO_PAD } from './padState';
import type { StateKeeper } from './StateKeeper';

export interface PadActions {
  /** Fetches the code ahead of a tap, which a browser's chooser must follow closely. */
  preparePad(): Promise<void>;
  findPad(): Promise<void>;
  connectPad(pad: RememberedPad): Promise<void>;
  /** Ends a search or a connection, and keeps the pad for the next session. */
  releasePad(): Promise<void>;
  forgetPad(): Promise<void>;
}

interface PadTracking {
  actions: PadActions;
  /** Resolves once the pad's next frame is counted, or at once if none is connected. */
  nextFrame(): Promise<void>;
}

/** All else about pads is loaded only for a user who has one, or opens its sheet. */
export function padTracking(keeper: StateKeeper): PadTracking {
  let connection: PadConnection | undefined;

  async function load(): Promise<PadConnection> {
    const { loadPadRadio } = keeper.services;
    const [code, radio] = await Promise.all([import('./PadConnection'), loadPadRadio()]);
    return (connection ??= new code.PadConnection(keeper, radio));
  }

  const withConnection = (use: (loaded: PadConnection) => void | Promise<void>): Promise<void> =>
    load().then(use, () => keeper.state.setState({ pad: { ...NO_PAD, status: 'unreachable' } }));

  keeper.state.subscribe(
    ({ phase, data }) => phase === 'ready' && data.settings.pad !== null,
    hasPad => hasPad && withConnection(noop),
  );

  return {
    actions: {
      preparePad: () => withConnection(noop),
      findPad: () => withConnection(loaded => loaded.find()),
      connectPad: pad => withConnection(loaded => loaded.connect(pad)),
      releasePad: () => withConnection(loaded => loaded.release()),
      forgetPad: () => withConnection(loaded => loaded.forget()),
    },
    nextFrame: async () => connection?.feed.nextFrame(),
  };
}
