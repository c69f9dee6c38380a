import { globSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { run } from '../launcher/run.js';
import { binOf, ROOT } from '../workspace.ts';
import { conclude, runJest, runVitest, type Tally } from './test-runners.ts';

const MOST_CHECKS_AT_ONCE = 4;

function staticChecks(): [title: string, args: string[]][] {
  const projects = globSync('{apps/*,packages/*,bench,e2e,scripts}/tsconfig.json', { cwd: ROOT }).sort();
  return [
    ['ESLint', [binOf('eslint'), '--max-warnings=0', '.']],
    ['Prettier (`npm run format` mends it)', [binOf('prettier'), '--check', '.']],
    ...projects.map((project): [string, string[]] => [
      `Types of ${path.dirname(project)}`,
      [binOf('typescript'), '--project', project],
    ]),
  ];
}

/** A check that fails counts as one failure. One that passes is no test, and adds nothing. */
async function runStaticChecks(): Promise<Tally> {
  const waiting = staticChecks().values();
  let failed = 0;
  const work = async (): Promise<void> => {
    for (const [title, args] of waiting) {
      const { code, text } = await run(process.execPath, args, { cwd: ROOT, output: 'captured' });
      console.log(code === 0 ? `✓ ${title}` : `✗ ${title}\n${text}`);
      if (code !== 0) failed += 1;
    }
  };
  await Promise.all(Array.from({ length: Math.min(availableParallelism(), MOST_CHECKS_AT_ONCE) }, work));
  return { passed: 0, failed };
}

/** With names, only the test files that match them. */
export async function testEverything(names: string[]): Promise<void> {
  const tallies: Tally[] = [];
  if (names.length === 0) {
    console.log('▸ Lint, format and types');
    tallies.push(await runStaticChecks());
  }
  console.log('\n▸ Rules, client and server (Vitest)');
  tallies.push(await runVitest(names, { TEST_DATABASE_URL: undefined }));
  console.log('\n▸ The app as iOS and Android (Jest)');
  tallies.push(await runJest(names));
  conclude(tallies);
}
