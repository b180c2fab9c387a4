import { readFileSync } from 'node:fs';

import { openSqlJsDriver } from '../../../dev/testing/sqlJsDriver';
import { openDatabase } from './database';
import expectedJournal from './fixtures/database.v1.expected.json';
import { readJournalRows } from './snapshot.repository';

const VERSION_1_BYTES = readFileSync(`${__dirname}/fixtures/database.v1.sqlite`);

async function queryDatabase(fileBytes: Uint8Array | undefined, sql: string) {
    const database = await openDatabase(await openSqlJsDriver(fileBytes));
    return database.runTransaction((transaction) => transaction.queryRows(sql));
}

describe('a database of version 1', () => {
    it('opens with its whole journal', async () => {
        const database = await openDatabase(await openSqlJsDriver(VERSION_1_BYTES));
        expect(await database.runTransaction(readJournalRows)).toMatchObject(expectedJournal);
    });

    it('keeps its draft', async () => {
        const sql = "SELECT valuesJson ->> 'note' AS note FROM drafts";
        expect(await queryDatabase(VERSION_1_BYTES, sql)).toEqual([{ note: 'Unfinished' }]);
    });

    it('migrates to the schema of a new installation', async () => {
        const sql = 'SELECT name, sql FROM sqlite_master ORDER BY name';
        expect(await queryDatabase(VERSION_1_BYTES, sql)).toEqual(
            await queryDatabase(undefined, sql),
        );
    });
});
