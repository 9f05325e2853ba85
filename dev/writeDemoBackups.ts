import { DateTime } from 'luxon';
import { mkdir, writeFile } from 'node:fs/promises';
import { backupOf, demoData } from './demoHistory';

const FOLDER = 'build/demo';
const LENGTHS = { week: 7, year: 365, 'ten-years': 3652 };

async function writeDemoBackups(): Promise<void> {
  const now = { at: Date.now(), zone: DateTime.now().zoneName };
  await mkdir(FOLDER, { recursive: true });
  for (const [name, days] of Object.entries(LENGTHS)) {
    const data = demoData({ now, days, restsOn: daysAgo => daysAgo % 19 === 12 });
    await writeFile(`${FOLDER}/${name}.json`, await backupOf(data, now.at));
    console.log(`${FOLDER}/${name}.json: ${data.progress.totals.sessionsKept} sessions`);
  }
}

void writeDemoBackups();
