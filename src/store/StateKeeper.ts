import { isEqual, uniq } from 'es-toolkit';
import { nanoid } from 'nanoid/non-secure';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { oneAtATime } from '../async/oneAtATime';
import { i18n } from '../locales/i18n';
import { review } from '../rules/awards/review';
import { MonthNotLoaded, settleToday } from '../rules/history/ledger';
import { endedByItselfAt, shiftBack } from '../rules/session/clock';
import { endSession, withOpen } from '../rules/session/lifecycle';
import { freshData } from '../rules/settings/freshData';
import { archiveOldRuns } from '../rules/streak/runs';
import { dateOf, type Moment, yearOf } from '../rules/time/calendar';
import type { Region } from '../services/Device';
import type { Services } from '../services/Services';
import { Archive } from '../storage/Archive';
import { readHistory } from '../storage/readHistory';
import type { AppData, HistoryRequest } from '../model/records';
import { FORMAT, recordsOf } from '../storage/records';
import { watchClock } from './clockWatch';
import { type AppState, mayHaveSensor, type Notice } from './state';

type Rule = (data: AppData, now: Moment) => AppData;

interface ChangeOptions {
  /** The finished session to credit with any level or badge that the change wins. */
  sessionId?: string | null;
  /** Leave the change for the next write to carry. */
  deferSave?: boolean;
}

export const newUserData = ({ units, zone }: Region, at: number): AppData =>
  freshData({ id: nanoid(), displayName: i18n.t('common.defaultName') }, units, { at, zone });

/** The one way that data changes: catch up with the clock, apply a rule, then save. */
export class StateKeeper {
  readonly state: StoreApi<AppState>;
  readonly archive: Archive;
  readonly inTurn = oneAtATime();
  private readonly readClock = watchClock();
  private readonly waitingForSave: (() => void)[] = [];
  private settledDay: string | null = null;

  constructor(readonly services: Services) {
    this.archive = new Archive(services.storage, () => this.notify('damaged'));
    const region = services.device.region();
    const now = Date.now();
    this.state = createStore<AppState>(() => ({
      phase: 'opening',
      data: newUserData(region, now),
      now,
      today: dateOf({ at: now, zone: region.zone }),
      region,
      inForeground: false,
      foregroundCount: 0,
      sensorAccess: 'unknown',
      notifications: 'unasked',
      notice: null,
    }));
  }

  get current(): AppState {
    return this.state.getState();
  }

  get moment(): Moment {
    return { at: this.current.now, zone: this.current.region.zone };
  }

  notify(kind: Notice): void {
    this.state.setState({ notice: { kind } });
  }

  /** Resolves to whether the change is stored. The state changes first, and never waits for that. */
  async change(rule: Rule, options: ChangeOptions = {}): Promise<boolean> {
    const { saving } = await this.inTurn(async () => {
      if (this.current.phase !== 'ready' && this.current.phase !== 'onboarding') {
        return { saving: false };
      }
      const before = this.current.data;
      await this.catchUp();
      const mustSave = this.current.data !== before;
      const changed = await this.apply(rule, options.sessionId);
      return { saving: mustSave || (changed && !options.deferSave) ? this.save() : true };
    });
    return saving;
  }

  /** Does whatever the passing of time calls for, and nothing else. */
  tick(): Promise<boolean> {
    return this.change(data => data);
  }

  /** Starts over with other data. For use inside a turn. */
  async adopt(data: AppData): Promise<void> {
    this.settledDay = null;
    this.state.setState({ data });
    await this.catchUp();
  }

  /** Brings history into memory, and resolves to whether it is there. For use inside a turn. */
  async load(request: HistoryRequest): Promise<boolean> {
    const { data } = this.current;
    const months = uniq(request.months).filter(month => !data.months[month]);
    const years = uniq([...months.map(yearOf), ...(request.years ?? [])]).filter(
      year => !data.years[year],
    );
    if (months.length + years.length === 0) return true;
    const read = await readHistory(this.archive, { months, years }).catch(() => null);
    if (!read) {
      this.notify('readFailed');
      return false;
    }
    const history = {
      months: { ...data.months, ...read.months },
      years: { ...data.years, ...read.years },
    };
    this.state.setState({ data: { ...data, ...history } });
    return true;
  }

  /** For use inside a turn, which need not wait for it. */
  async save(): Promise<boolean> {
    if (this.current.phase !== 'ready') return true;
    try {
      await this.archive.save({ format: FORMAT, ...recordsOf(this.current.data) });
    } catch {
      this.notify('saveFailed');
      return false;
    }
    if (this.current.notice?.kind === 'saveFailed') this.state.setState({ notice: null });
    for (const resolve of this.waitingForSave.splice(0)) resolve();
    return true;
  }

  nextSave(): Promise<void> {
    return new Promise(resolve => this.waitingForSave.push(resolve));
  }

  private async apply(rule: Rule, sessionId: string | null = null): Promise<boolean> {
    const { data } = this.current;
    try {
      const next = rule(data, this.moment);
      if (next !== data) this.state.setState({ data: review(data, next, this.moment, sessionId) });
      return next !== data;
    } catch (error) {
      if (!(error instanceof MonthNotLoaded)) throw error;
      return (await this.load({ months: [error.month] })) && this.apply(rule, sessionId);
    }
  }

  private followClock(): void {
    const { at, setBackMs } = this.readClock();
    const region = this.services.device.region();
    this.state.setState(state => ({
      now: at,
      today: dateOf({ at, zone: region.zone }),
      region: isEqual(region, state.region) ? state.region : region,
      data: withOpen(state.data, open => {
        // After a kill, only the last saved reading can show that the clock went back.
        const byMs = setBackMs || open.seenAt - at;
        return byMs > 0 ? shiftBack(open, byMs, at) : open;
      }),
    }));
  }

  private async catchUp(): Promise<void> {
    this.followClock();
    const { data, today } = this.current;
    const { open } = data.timer;
    const endedAt = open && endedByItselfAt(open, this.moment);
    if (endedAt !== null) {
      const ending = { endedAt, hasSensor: mayHaveSensor(this.current) };
      await this.apply((latest, now) => endSession(latest, now, ending));
    }
    if (today !== this.settledDay) {
      // A copy counts as a change, so the streak is reviewed even when the day brings no other.
      const settled = await this.apply(latest => ({
        ...archiveOldRuns(settleToday(latest, today)),
      }));
      if (settled) this.settledDay = today;
    }
  }
}
