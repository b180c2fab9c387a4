import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver } from '../ports/SqlDriver';

const DATABASE_NAME = 'fernmark.db';

export async function openSqlDriver(): Promise<SqlDriver> {
    const connection = await openDatabaseAsync(DATABASE_NAME);
    return {
        executeScript: (sql) => connection.execAsync(sql),
        async runStatement(sql, parameters = []) {
            await connection.runAsync(sql, parameters);
        },
        queryRows: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    };
}
