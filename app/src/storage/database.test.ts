import { openSqlJsDriver } from '../../../dev/testing/sqlJsDriver';
import { openDatabase } from './database';
import { insertRows, queryNumber } from './sql';

const CREATE_TABLE = 'CREATE TABLE items (value INTEGER)';
const INSERT_ROW = 'INSERT INTO items VALUES (1)';
const COUNT_ROWS = 'SELECT COUNT(*) FROM items';

it('rolls back a failed transaction and keeps a concurrent one', async () => {
    const driver = await openSqlJsDriver();
    const database = await openDatabase(driver, [CREATE_TABLE]);
    await Promise.allSettled([
        database.runTransaction(async (transaction) => {
            await transaction.runStatement(INSERT_ROW);
            throw new Error('Injected failure');
        }),
        database.runTransaction((transaction) =>
            transaction.runStatement('INSERT INTO items VALUES (2)'),
        ),
    ]);
    expect(await driver.queryRows('SELECT value FROM items')).toEqual([{ value: 2 }]);
});

it('applies only the new migrations', async () => {
    const driver = await openSqlJsDriver();
    await openDatabase(driver, [CREATE_TABLE, INSERT_ROW]);
    await openDatabase(driver, [CREATE_TABLE, INSERT_ROW, INSERT_ROW]);
    expect(await queryNumber(driver, COUNT_ROWS)).toBe(2);
});

it('keeps the data when a migration fails', async () => {
    const driver = await openSqlJsDriver();
    await openDatabase(driver, [CREATE_TABLE, INSERT_ROW]);
    const migrations = [CREATE_TABLE, INSERT_ROW, 'DELETE FROM items', 'INVALID SQL'];
    await expect(openDatabase(driver, migrations)).rejects.toThrow('syntax error');
    expect(await queryNumber(driver, COUNT_ROWS)).toBe(1);
});

it('refuses the database of a newer release', async () => {
    const driver = await openSqlJsDriver();
    await openDatabase(driver, [CREATE_TABLE, INSERT_ROW]);
    await expect(openDatabase(driver, [CREATE_TABLE])).rejects.toThrow(
        'Database version 2 is newer',
    );
});

it('inserts more rows than one statement has parameters for', async () => {
    const driver = await openSqlJsDriver();
    await openDatabase(driver, [CREATE_TABLE]);
    await insertRows(
        driver,
        'items',
        ['value'],
        Array.from({ length: 40_000 }, (_, value) => ({ value })),
    );
    expect(await queryNumber(driver, COUNT_ROWS)).toBe(40_000);
});
