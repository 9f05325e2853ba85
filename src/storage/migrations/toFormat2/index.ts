import { mapValues, omit } from 'es-toolkit';
import { migrateAwards } from './awards';
import * as format1 from './format1';
import { migrateSession } from './session';
import { migrateTimer, ONE_ROUND } from './timer';

const BREAK_SEC = 5 * 60;

/** These stand only for a month that is lost, so its breaks can only be taken as whole ones. */
const migrateTotals = (totals: format1.Totals): object => ({
  ...totals,
  focusSec: Math.max(0, totals.focusSec - totals.breaks * BREAK_SEC),
  outsideSteps: 0,
  daysCounted: 0,
});

function splitSettings(record: unknown): Record<string, unknown> {
  const { daysOffLog: log, ...settings } = format1.settings.parse(record);
  return {
    settings: {
      ...omit(settings, ['daysOffOffered']),
      ...ONE_ROUND,
      pad: null,
      strideOfferAnswered: false,
      // An offer that was only shown has not been answered.
      daysOffAnswered: settings.daysOff === true || (Array.isArray(log) && log.length > 0),
      cardBackdrop: 'landscape',
      lastBackupOn: null,
    },
    daysOff: { log, timeOff: [], dismissedUpTo: null, lastLook: null },
  };
}

function migrateRecord(key: string, record: unknown): unknown {
  switch (key.split(':')[0]) {
    case 'month': {
      const { sessions, days } = format1.month.parse(record);
      return {
        sessions: sessions.map(migrateSession),
        days: days.map(day => ({ ...day, goalLoweredFrom: null })),
      };
    }
    case 'year':
      return mapValues(format1.year.parse(record), totals => ({
        totals: migrateTotals(totals),
        labels: [],
        stepsByDay: [],
        goalByDay: [],
      }));
    case 'progress': {
      const progress = format1.progress.parse(record);
      return { ...progress, firstDate: null, totals: migrateTotals(progress.totals) };
    }
    case 'timer':
      return migrateTimer(format1.timer.parse(record));
    case 'awards':
      return migrateAwards(format1.awards.parse(record));
    case 'healthSync':
      return { ...format1.healthSync.parse(record), rereads: [] };
    default:
      return record;
  }
}

export const toFormat2 = (key: string, record: unknown): Record<string, unknown> =>
  key === 'settings' ? splitSettings(record) : { [key]: migrateRecord(key, record) };
