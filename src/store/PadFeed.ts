import { delay, noop, withTimeout } from 'es-toolkit';
import { type Rule, tellOf } from '../rules/events';
import { decodeFrame, type PadProtocol } from '../rules/pad/decode';
import { GAP_SEC } from '../rules/pad/stretches';
import { beginWithPad, cutOffPad, type LastHeard, takeFrame } from '../rules/pad/takeFrame';
import { SECOND_MS } from '../rules/time/calendar';
import type { PadLink } from '../services/PadRadio';
import { isLinked, NO_PAD } from './padState';
import type { StateKeeper } from './StateKeeper';

const GAP_MS = GAP_SEC * SECOND_MS;
const FIRST_FRAME_MS = 8 * SECOND_MS;

/** Carries a connected pad's frames into the sessions, and notices when they stop. */
export class PadFeed {
  private heard: LastHeard | null = null;
  private silence: ReturnType<typeof setTimeout> | undefined;
  private readonly waitingForFrame: (() => void)[] = [];

  constructor(private readonly keeper: StateKeeper) {
    keeper.onEvents(events => {
      const hasStarted = tellOf(events, 'sessionStarted');
      return hasStarted && this.change(data => beginWithPad(data, this.heard));
    });
    // A connection that broke before a block says nothing about it.
    keeper.state.subscribe(
      ({ data }) => data.timer.block !== null,
      () => {
        if (this.heard?.isCutOff) this.heard = null;
      },
    );
  }

  follow({ requestStatus }: PadLink, signal: AbortSignal): void {
    this.expectFrame(FIRST_FRAME_MS, null);
    signal.addEventListener('abort', () => this.cutOff());
    if (requestStatus) this.poll(requestStatus, signal).catch(noop);
  }

  async take(protocol: PadProtocol, bytes: number[]): Promise<void> {
    const decoded = decodeFrame(protocol, bytes);
    if (!decoded) return;
    this.expectFrame(GAP_MS, decoded.kmh ?? this.keeper.current.pad.kmh ?? 0);
    await this.change((data, now) => {
      const { heard } = this;
      // A machine may spread its figures over several frames.
      const isFresh = heard && !heard.isCutOff && now.at - heard.frame.at < GAP_MS;
      const frame = { ...(isFresh && heard.frame), ...decoded, at: now.at };
      const taken = takeFrame(data, frame, heard, now);
      this.heard = { frame, isCutOff: false };
      return taken;
    });
    this.stopWaiting();
  }

  async nextFrame(): Promise<void> {
    if (!isLinked(this.keeper.current.pad.status)) return;
    return new Promise(resolve => this.waitingForFrame.push(resolve));
  }

  /** Each wait follows a write, since a hidden tab slows a chain of timers to one a minute. */
  private async poll(requestStatus: () => Promise<void>, signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      await withTimeout(requestStatus, SECOND_MS).catch(noop);
      await delay(SECOND_MS, { signal });
    }
  }

  private expectFrame(withinMs: number, kmh: number | null): void {
    const { state, current } = this.keeper;
    if (current.pad.status !== 'connected' || current.pad.kmh !== kmh) {
      state.setState({ pad: { ...NO_PAD, status: 'connected', kmh } });
    }
    clearTimeout(this.silence);
    const fallSilent = (): void => state.setState({ pad: { ...NO_PAD, status: 'silent' } });
    this.silence = setTimeout(fallSilent, withinMs);
  }

  private cutOff(): void {
    clearTimeout(this.silence);
    this.stopWaiting();
    void this.change(data => {
      this.heard = data.timer.block && this.heard && { ...this.heard, isCutOff: true };
      return cutOffPad(data);
    });
  }

  private stopWaiting(): void {
    for (const resolve of this.waitingForFrame.splice(0)) resolve();
  }

  private change(rule: Rule): Promise<boolean> {
    return this.keeper.change(rule, { deferSave: true });
  }
}
