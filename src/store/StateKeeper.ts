import { uniq } from 'es-toolkit';
import { nanoid } from 'nanoid/non-secure';
import { subscribeWithSelector } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { oneAtATime } from '../async/oneAtATime';
import { i18n } from '../locales/i18n';
import type { AppData, HistoryRequest } from '../model/records';
import { applyRule, applyUntilDone } from '../rules/applyRule';
import type { AppEvent, Rule } from '../rules/events';
import { MonthNotLoaded } from '../rules/history/ledger';
import { openDay } from '../rules/history/openDay';
import { keepIfEqual } from '../rules/keepIfEqual';
import { advanceBlock } from '../rules/session/block';
import { followClockBack } from '../rules/session/clockSetBack';
import { timerStatus } from '../rules/session/stages';
import { freshData } from '../rules/settings/freshData';
import { noteLook } from '../rules/streak/look';
import { dateOf, MINUTE_MS, type Moment, yearOf } from '../rules/time/calendar';
import type { Region } from '../services/Device';
import type { Services } from '../services/Services';
import { Archive } from '../storage/Archive';
import { readHistory } from '../storage/readHistory';
import { watchClock } from './clockWatch';
import { NO_PAD } from './padState';
import { Saver } from './Saver';
import { type AppState, mayHaveSensor, type StateStore } from './state';
import { type Notice, OPENING } from './storageState';

interface ChangeOptions {
  /** Run the rule again and again, until it changes nothing. */
  repeats?: boolean;
  /** For a live count: write it only if nothing was written in the last minute. */
  deferSave?: boolean;
}

/** What may be done only while no other change is under way. `inTurn` hands it out. */
export interface Turn {
  /** Starts over with other data. */
  adopt(data: AppData): Promise<void>;
  /** Brings history into memory, and resolves to whether it is there. */
  load(request: HistoryRequest): Promise<boolean>;
  /** The turn need not wait for it. */
  save(): Promise<boolean>;
}

export const newUserData = ({ units, zone }: Region, at: number): AppData =>
  freshData({ id: nanoid(), displayName: i18n.t('common.defaultName') }, units, { at, zone });

/** The one way that data changes: catch up with the clock, apply a rule, then save. */
export class StateKeeper {
  readonly state: StateStore;
  readonly archive: Archive;
  private readonly saver: Saver;
  private readonly queue = oneAtATime();
  private readonly readClock = watchClock();
  private openedDay: string | null = null;
  private savedAt = 0;

  constructor(readonly services: Services) {
    const region = services.device.region();
    const now = Date.now();
    this.state = createStore(
      subscribeWithSelector((): AppState => ({
        ...OPENING,
        data: newUserData(region, now),
        timerStatus: null,
        events: [],
        now,
        today: dateOf({ at: now, zone: region.zone }),
        region,
        inForeground: false,
        foregroundCount: 0,
        sensorAccess: 'unknown',
        pad: NO_PAD,
        notifications: 'unasked',
      })),
    );
    this.archive = new Archive(services.storage, () => this.notify('damaged'));
    this.saver = new Saver(this.state, this.archive);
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

  /** The state already shows what the events tell of. */
  onEvents(listener: (events: AppEvent[]) => unknown): void {
    this.state.subscribe(state => state.events, listener);
  }

  inTurn<T>(task: (turn: Turn) => Promise<T>): Promise<T> {
    return this.queue(() =>
      task({
        adopt: data => this.adopt(data),
        load: request => this.load(request),
        save: () => this.saver.save(),
      }),
    );
  }

  /** Resolves to whether the change is stored. The state changes first, and never waits for that. */
  async change(rule: Rule, options: ChangeOptions = {}): Promise<boolean> {
    const { saving } = await this.inTurn(async ({ save }) => {
      if (this.current.phase !== 'ready' && this.current.phase !== 'onboarding') {
        return { saving: false };
      }
      const before = this.current.data;
      const isCaughtUp = await this.catchUp();
      const { data: caughtUp, now } = this.current;
      const isApplied = isCaughtUp && (await this.apply(rule, options));
      const mayWait = options.deferSave && Math.abs(now - this.savedAt) < MINUTE_MS;
      if ((mayWait ? caughtUp : this.current.data) === before) return { saving: isApplied };
      this.savedAt = now;
      return { saving: save().then(isSaved => isSaved && isApplied) };
    });
    return saving;
  }

  /** Does whatever the passing of time calls for, and nothing else. */
  tick(): Promise<boolean> {
    return this.change(data => data);
  }

  nextSave(): Promise<void> {
    return this.saver.nextSave();
  }

  private publish(data: AppData, events: AppEvent[] = []): void {
    if (data === this.current.data && events.length === 0) return;
    this.state.setState(state => ({
      data,
      timerStatus: keepIfEqual(state.timerStatus, timerStatus(data.timer)),
      events: events.length > 0 ? events : state.events,
    }));
  }

  private async adopt(data: AppData): Promise<void> {
    this.openedDay = null;
    this.publish(data);
    await this.catchUp();
  }

  private async load(request: HistoryRequest): Promise<boolean> {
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
    this.publish({
      ...data,
      months: { ...data.months, ...read.months },
      years: { ...data.years, ...read.years },
    });
    return true;
  }

  /** Resolves to false if history that the rule needs could not be read. */
  private async apply(rule: Rule, options: ChangeOptions = {}): Promise<boolean> {
    try {
      const run = options.repeats ? applyUntilDone : applyRule;
      const { data, events } = run(rule, this.current.data, this.moment);
      this.publish(data, events);
      return true;
    } catch (error) {
      if (!(error instanceof MonthNotLoaded)) throw error;
      return (await this.load({ months: [error.month] })) && this.apply(rule, options);
    }
  }

  /** Resolves to false if a session that is over could not be filed. No rule may act on it then. */
  private async catchUp(): Promise<boolean> {
    const { at, setBackMs } = this.readClock();
    const region = keepIfEqual(this.current.region, this.services.device.region());
    const today = dateOf({ at, zone: region.zone });
    this.state.setState({ now: at, today, region });
    // This comes first, so that no screen shows a streak broken by a date lost in the air.
    if (this.current.inForeground) await this.apply(noteLook);
    // After a kill, only the last saved reading can show that the clock went back.
    await this.apply(data => followClockBack(data, setBackMs || data.timer.seenAt - at));
    const isCaughtUp = await this.apply(
      (data, now) => advanceBlock(data, now, mayHaveSensor(this.current)),
      {
        repeats: true,
      },
    );
    if (today !== this.openedDay && (await this.apply(openDay))) this.openedDay = today;
    return isCaughtUp;
  }
}
