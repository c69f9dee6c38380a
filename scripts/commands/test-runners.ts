import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { run } from '../launcher/run.js';
import { binOf, EXPO_SETTINGS, MOBILE, readJson, ROOT } from '../workspace.ts';

export interface Tally {
  passed: number;
  failed: number;
}

interface Report {
  numPassedTests: number;
  numFailedTests: number;
}

/** A runner that fails outside any test, as when a file does not load, still counts as a failure. */
export function tallyOf(exitCode: number, report?: Report): Tally {
  const broke = exitCode !== 0 || !report;
  return { passed: report?.numPassedTests ?? 0, failed: Math.max(report?.numFailedTests ?? 0, broke ? 1 : 0) };
}

async function runTests(args: string[], cwd: string, env?: NodeJS.ProcessEnv): Promise<Tally> {
  const folder = mkdtempSync(path.join(tmpdir(), 'companion-report-'));
  const report = path.join(folder, 'report.json');
  try {
    const { code } = await run(process.execPath, [...args, '--passWithNoTests', `--outputFile=${report}`], {
      cwd,
      // The operator's own settings must neither change a test nor be written to by one.
      env: { DATA_DIR: folder, DATABASE_URL: undefined, MAKER_PROFILE: undefined, NODE_ENV: 'test', ...env },
    });
    return tallyOf(code, existsSync(report) ? readJson<Report>(report) : undefined);
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}

export function runVitest(filters: string[], env?: NodeJS.ProcessEnv): Promise<Tally> {
  return runTests([binOf('vitest'), 'run', ...filters, '--reporter=dot', '--reporter=json'], ROOT, env);
}

export function runJest(filters: string[]): Promise<Tally> {
  return runTests([binOf('jest', MOBILE), ...filters, '--json'], MOBILE, EXPO_SETTINGS);
}

export function conclude(tallies: Tally[]): void {
  const passed = tallies.reduce((sum, tally) => sum + tally.passed, 0);
  const failed = tallies.reduce((sum, tally) => sum + tally.failed, 0);
  if (passed + failed === 0) console.error('No test file has that name.');
  console.log(`\n${passed} passed, ${failed} failed`);
  process.exitCode = failed > 0 || passed === 0 ? 1 : 0;
}
