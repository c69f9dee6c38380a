import { withPostgres } from '../postgres.ts';
import { conclude, runVitest } from './test-runners.ts';

export async function testOnPostgres(names: string[]): Promise<void> {
  const filters = names.length > 0 ? names : ['apps/server'];
  conclude([await withPostgres((TEST_DATABASE_URL) => runVitest(filters, { TEST_DATABASE_URL }))]);
}
