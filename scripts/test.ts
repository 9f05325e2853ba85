import { sumBy } from 'es-toolkit';
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { findChromium } from './findChromium';

interface Count {
  passed: number;
  failed: number;
}

interface Stage {
  name: string;
  command: string;
  /** Reads the stage's report. A stage with none counts as one check. */
  count?(report: string): Count;
}

const REPORT = 'build/report.json';

const STAGES: Stage[] = [
  { name: 'ESLint', command: 'eslint . --max-warnings 0' },
  { name: 'Prettier', command: 'prettier --check .' },
  { name: 'Types', command: 'tsc' },
  {
    name: 'Unit tests and native checks',
    command: `jest --json --outputFile ${REPORT}`,
    count(report) {
      const { numPassedTests, numFailedTests } = JSON.parse(report) as Record<string, number>;
      return { passed: numPassedTests ?? 0, failed: numFailedTests ?? 0 };
    },
  },
  {
    name: 'Browser journeys',
    command: 'playwright test --config test/journeys',
    count(report) {
      const { stats } = JSON.parse(report) as { stats: { expected: number; unexpected: number } };
      return { passed: stats.expected, failed: stats.unexpected };
    },
  },
];

function run({ name, command, count }: Stage): Count {
  console.log(`\n== ${name}`);
  rmSync(REPORT, { force: true });
  const hasFailed = spawnSync(command, { shell: true, stdio: 'inherit' }).status !== 0;
  const { passed, failed } =
    count && existsSync(REPORT)
      ? count(readFileSync(REPORT, 'utf8'))
      : { passed: Number(!hasFailed), failed: 0 };
  // A runner can fail outside any test, as when a file does not load.
  return { passed, failed: Math.max(failed, Number(hasFailed)) };
}

mkdirSync('build', { recursive: true });
process.env.CHROME_PATH = findChromium();
const counts = STAGES.map(run);
const failed = sumBy(counts, count => count.failed);
console.log(`\n${sumBy(counts, count => count.passed)} passed, ${failed} failed`);
process.exitCode = failed === 0 ? 0 : 1;
