import { phone } from '@/testing/phone';
import { deleteAccountDatabase, openAccountDatabase } from './database';
import { MOST_KEPT_STATEMENTS } from './sql-connection';

test('a connection is set to lose nothing and to erase what is deleted', async () => {
  const connection = await openAccountDatabase('a');
  expect(
    await connection.all('select * from pragma_journal_mode, pragma_synchronous, pragma_secure_delete', []),
  ).toEqual([{ journal_mode: 'wal', synchronous: 2, secure_delete: 1 }]);
});

test('rows outlive the app, an open transaction does not, and another account sees neither', async () => {
  const before = await openAccountDatabase('a');
  await before.all('create table note (text text)', []);
  await before.all('insert into note values (?)', ['kept']);
  await before.all('begin immediate', []);
  await before.all('insert into note values (?)', ['lost']);
  phone.killApp();

  expect(await (await openAccountDatabase('a')).all('select text from note', [])).toEqual([{ text: 'kept' }]);
  expect(await (await openAccountDatabase('b')).all('select name from sqlite_master', [])).toEqual([]);
});

test("deleting removes only that account's file, and can be repeated", async () => {
  for (const account of ['a', 'b']) await (await openAccountDatabase(account)).close();
  await deleteAccountDatabase('a');
  await deleteAccountDatabase('a');
  expect(phone.database.fileNames()).toEqual(['account-b.db']);
});

test('a delete that fails is not passed off as done', async () => {
  await openAccountDatabase('a');
  await expect(deleteAccountDatabase('a')).rejects.toThrow('Unable to delete');
});

test('a statement is prepared once, and only the recent ones are kept', async () => {
  const connection = await openAccountDatabase('a');
  for (let at = 0; at < 3 * MOST_KEPT_STATEMENTS; at += 1) {
    expect(await connection.all('select ? as given', [at])).toEqual([{ given: at }]);
    await connection.all(`select ${at}`, []);
  }
  const { prepared, freed } = phone.database.statements;
  expect(prepared).toBe(3 * MOST_KEPT_STATEMENTS + 1);
  expect(prepared - freed).toBe(MOST_KEPT_STATEMENTS);
});

test('a statement that failed is freed, and works the next time', async () => {
  const connection = await openAccountDatabase('a');
  await connection.all('create table note (text text not null)', []);
  await expect(connection.all('insert into note values (?)', [null])).rejects.toThrow('NOT NULL');
  expect(phone.database.statements.freed).toBe(1);
  await connection.all('insert into note values (?)', ['kept']);
  expect(await connection.all('select text from note', [])).toEqual([{ text: 'kept' }]);
});

test('a failed open can be tried again', async () => {
  phone.database.failsToOpen = true;
  await expect(openAccountDatabase('a')).rejects.toThrow('unable to open');
  phone.database.failsToOpen = false;
  expect(await (await openAccountDatabase('a')).all('select 1 as one', [])).toEqual([{ one: 1 }]);
});
