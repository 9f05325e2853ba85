import type { RememberedPad } from '../src/model/pad';
import type { PadProtocol } from '../src/rules/pad/decode';
import type { PadLink, PadListener, PadProblem, PadRadio } from '../src/services/PadRadio';
import { ftmsFrame, kingsmithFrame, type PadDisplay } from './padFrames';

const STRIDE_CM = 60;

const MODELS = {
  kingsmith: kingsmithFrame,
  ftms: ftmsFrame,
  distanceOnly: ({ kmh, metres }: PadDisplay) => ftmsFrame({ kmh, metres }),
  speedOnly: ({ kmh }: PadDisplay) => ftmsFrame({ kmh, metres: 0 }),
};

/** A pad with a walker on it, in place of the radio. Its counters follow the clock. */
export class SimulatedPad implements PadRadio {
  name = 'Simulated pad';
  isSilent = false;
  listener: PadListener | null = null;
  private isInReach = true;
  private since = { at: 0, steps: 0, stepsPerMin: 0 };

  constructor(private readonly model: keyof typeof MODELS = 'kingsmith') {}

  get display(): Required<PadDisplay> {
    const { at, steps: before, stepsPerMin } = this.since;
    const steps = before + Math.floor(((Date.now() - at) * stepsPerMin) / 60_000);
    const kmh = (stepsPerMin * 60 * STRIDE_CM) / 100_000;
    return { kmh, steps, metres: Math.floor((steps * STRIDE_CM) / 100) };
  }

  /** The counters go on from `steps`. */
  walk(stepsPerMin: number, steps = this.display.steps): void {
    this.since = { at: Date.now(), steps, stepsPerMin };
  }

  setInReach(isInReach: boolean): void {
    this.isInReach = isInReach;
    if (!isInReach) this.listener?.onLost();
  }

  send(bytes = MODELS[this.model](this.display)): void {
    const protocol: PadProtocol = this.model === 'kingsmith' ? 'kingsmith' : 'ftms';
    if (!this.isSilent) this.listener?.onBytes(protocol, bytes);
  }

  knows(): boolean {
    return true;
  }

  async search(): Promise<RememberedPad | PadProblem> {
    return this.isInReach ? { id: 'simulated', name: this.name } : 'notFound';
  }

  async connect(_id: string, listener: PadListener, signal: AbortSignal): Promise<PadLink> {
    if (!this.isInReach) throw new Error('Out of reach');
    const isAsked = this.model === 'kingsmith';
    const beat = isAsked ? undefined : setInterval(() => this.send(), 1000);
    this.listener = listener;
    signal.addEventListener('abort', () => {
      clearInterval(beat);
      this.listener = null;
    });
    return { requestStatus: isAsked ? async () => this.send() : null };
  }
}
