import { delay, noop, pick, withTimeout } from 'es-toolkit';
import type { RememberedPad } from '../model/pad';
import { rememberPad } from '../rules/pad/takeFrame';
import { MINUTE_MS, SECOND_MS } from '../rules/time/calendar';
import type { FoundDevice, PadListener, PadProblem, PadRadio } from '../services/PadRadio';
import { PadFeed } from './PadFeed';
import { isBusy, isLinked, NO_PAD, type PadState, type PadStatus } from './padState';
import type { StateKeeper } from './StateKeeper';

const CONNECT_LIMIT_MS = 20 * SECOND_MS;
const RETRY_MS = 3 * SECOND_MS;

/** With no session for this long, the pad is let go, so that its maker's app can have it. */
const UNUSED_MS = 15 * MINUTE_MS;

/** Decides when the radio is used, and keeps the pad's status. The timer never waits for it. */
export class PadConnection {
  readonly feed: PadFeed;
  /** The search, connection or wait that is under way. */
  private activity = new AbortController();
  private unused: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly keeper: StateKeeper,
    private readonly radio: PadRadio,
  ) {
    this.feed = new PadFeed(keeper);
    keeper.state.subscribe(
      ({ data }) => data.settings.pad === null,
      isForgotten => isForgotten && this.release(),
    );
    keeper.state.subscribe(
      ({ data: { timer } }) => timer.open?.id ?? timer.block?.id,
      () => this.followTimer(),
      { fireImmediately: true },
    );
  }

  async find(): Promise<void> {
    const signal = this.begin('searching');
    const search = { remembered: this.keeper.current.data.settings.pad, onFound: this.list };
    const result = await this.radio.search(search, signal).catch(() => 'notFound' as const);
    if (signal.aborted) return;
    if (typeof result === 'string') this.fail(result);
    else if (result) await this.connect(result);
    else if (this.shown.found.length === 0) this.fail('notFound');
    else this.show({ status: 'choosing' });
  }

  /** A retry passes the status that it goes on showing. */
  async connect(pad: RememberedPad, status: PadStatus = 'connecting'): Promise<void> {
    const signal = this.begin(status);
    const listener: PadListener = {
      onBytes: (protocol, bytes) => void this.feed.take(protocol, bytes),
      onLost: () => this.fail('unreachable'),
    };
    const link = await withTimeout(
      () => this.radio.connect(pad.id, listener, signal),
      CONNECT_LIMIT_MS,
    ).catch(() => 'unreachable' as const);
    if (signal.aborted) return;
    if (typeof link === 'string') return this.fail(link);
    void this.keeper.change(data => rememberPad(data, pick(pad, ['id', 'name'])));
    this.feed.follow(link, signal);
    this.followTimer();
  }

  release(): void {
    this.begin(this.knownPad ? 'standby' : 'idle');
  }

  async forget(): Promise<void> {
    await this.keeper.change(data => rememberPad(data, null));
  }

  private get shown(): PadState {
    return this.keeper.current.pad;
  }

  private get knownPad(): RememberedPad | null {
    const { pad } = this.keeper.current.data.settings;
    return pad && this.radio.knows(pad) ? pad : null;
  }

  private get isTimerOn(): boolean {
    return this.keeper.current.data.timer.block !== null;
  }

  /** The pad to keep trying for. */
  private get wantedPad(): RememberedPad | null {
    return this.isTimerOn ? this.knownPad : null;
  }

  private followTimer(): void {
    const { status } = this.shown;
    const { wantedPad } = this;
    clearTimeout(this.unused);
    if (isBusy(status)) return;
    if (isLinked(status)) {
      if (!this.isTimerOn) this.unused = setTimeout(() => this.release(), UNUSED_MS);
    } else if (wantedPad) void this.connect(wantedPad);
    else this.release();
  }

  private fail(problem: PadProblem): void {
    const { wantedPad } = this;
    // A pad that is still waking may connect before it lists its services.
    const isAway = problem === 'unreachable' || problem === 'unsupported';
    const status = wantedPad && isAway ? 'lost' : problem;
    const signal = this.begin(status);
    if (wantedPad) delay(RETRY_MS, { signal }).then(() => this.connect(wantedPad, status), noop);
  }

  private begin(status: PadStatus): AbortSignal {
    clearTimeout(this.unused);
    this.activity.abort();
    this.activity = new AbortController();
    if (status !== this.shown.status) this.show({ ...NO_PAD, status });
    return this.activity.signal;
  }

  private readonly list = (device: FoundDevice): void => {
    const { found } = this.shown;
    if (!found.some(({ id }) => id === device.id)) this.show({ found: [...found, device] });
  };

  private show(change: Partial<PadState>): void {
    this.keeper.state.setState({ pad: { ...this.shown, ...change } });
  }
}
