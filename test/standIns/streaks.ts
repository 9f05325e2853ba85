import { markedDays } from '../../src/rules/streak/dayMarks';
import { openApp } from './testApp';

/** An app set up on the first of these dates or times, with a session completed at each. */
export async function walked(times, options = {}) {
  const app = await openApp({ at: `${times[0].slice(0, 10)}T00:00`, ...options });
  await app.walkOn(...times);
  return app;
}

export const streakAndBest = ({ data }) => [data.progress.streakDays, data.progress.bestStreak];

/** Each day's mark, with "=" after those in the live streak's band and "-" in an earlier one's. */
export const calendarOf = (app, first, last) =>
  markedDays(app.data, { first, last }, app.state.today)
    .map(({ mark, band }) => mark + ({ live: '=', earlier: '-' }[band] ?? ''))
    .join(' ');
