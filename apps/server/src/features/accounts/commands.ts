import { describeVehicle } from '@companion/domain';
import type { ServerContext } from '../../feature.ts';
import { OperatorError } from '../../operator-error.ts';
import { AccountRows } from '../sync/index.ts';
import { freeAddress, settleAddress } from './addresses.ts';
import { emailField } from './pages/fields.ts';

function readEmail(typed: string): string {
  const { data } = emailField.rule.safeParse(typed);
  if (!data) throw new OperatorError(`"${typed}" is not an email address.`);
  return data;
}

/** Prints what an operator needs to check a caller's claim, and nothing of their reports or positions. */
export async function findAccounts({ db }: ServerContext, typed: string): Promise<void> {
  const email = readEmail(typed);
  const named = db.selectFrom('users').where((eb) => eb('email', '=', email).or('lostEmail', '=', email));
  const users = await named.selectAll().orderBy('createdAt').execute();
  if (users.length === 0) throw new OperatorError(`No account has the email ${email}.`);
  for (const { id, name, createdAt, emailVerified, lostEmail } of users) {
    const standing = lostEmail ? 'now belongs to another account' : emailVerified ? 'confirmed' : 'not confirmed';
    console.log(`${id}  ${name}, since ${createdAt.slice(0, 10)}, email ${standing}`);
    for (const vehicle of await new AccountRows(db, id).list('vehicle', null)) {
      console.log(`  ${vehicle.vin}  ${describeVehicle(vehicle)}`);
    }
  }
}

export async function setEmail({ db, now }: ServerContext, accountId: string, typed: string): Promise<void> {
  const email = readEmail(typed);
  await db.transaction().execute(async (trx) => {
    const user = await trx.selectFrom('users').selectAll().where('id', '=', accountId).executeTakeFirst();
    if (!user?.email && !user?.lostEmail)
      throw new OperatorError(`No account with an email has the id "${accountId}".`);
    if (user.email !== email && !(await freeAddress(trx, email, now()))) {
      throw new OperatorError(`Another account has confirmed ${email}. Nothing changed.`);
    }
    await settleAddress(trx, accountId, email, now());
  });
  console.log(`The account's email is now ${email}, confirmed. Its owner can use "Forgot your password?".`);
}
