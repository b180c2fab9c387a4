import initSqlJs from 'sql.js';

import type { SqlDriver, SqlValue } from '../../app/src/ports/SqlDriver';

/** Opens an in-memory SQLite database, empty or from the bytes of a database file. */
export async function openSqlJsDriver(fileBytes?: Uint8Array): Promise<SqlDriver> {
    const { Database } = await initSqlJs();
    const connection = new Database(fileBytes);
    return {
        async executeScript(sql) {
            connection.exec(sql);
        },
        async runStatement(sql, parameters = []) {
            connection.run(sql, parameters);
        },
        async queryRows<Row>(sql: string, parameters: SqlValue[] = []) {
            const statement = connection.prepare(sql, parameters);
            try {
                const rows: Row[] = [];
                while (statement.step()) {
                    rows.push(statement.getAsObject() as Row);
                }
                return rows;
            } finally {
                statement.free();
            }
        },
    };
}
