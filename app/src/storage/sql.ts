import type { SqlValue } from '../ports/SqlDriver';
import type { Transaction } from './database';

/** Below SQLite's limit of 32,766 parameters per statement. */
const MAX_PARAMETER_COUNT = 5000;

function toSqlValue(value: SqlValue | boolean): SqlValue {
    return typeof value === 'boolean' ? Number(value) : value;
}

/** Inserts `columns` of `rows` with multi-row statements. `table` and `columns` must be constants. */
export async function insertRows<Column extends string>(
    transaction: Transaction,
    table: string,
    columns: readonly Column[],
    rows: readonly Record<Column, SqlValue | boolean>[],
): Promise<void> {
    const batchSize = Math.floor(MAX_PARAMETER_COUNT / columns.length);
    const rowPlaceholder = `(${columns.map(() => '?').join(', ')})`;
    for (let offset = 0; offset < rows.length; offset += batchSize) {
        const batch = rows.slice(offset, offset + batchSize);
        await transaction.runStatement(
            `INSERT INTO ${table} (${columns.join(', ')})
            VALUES ${batch.map(() => rowPlaceholder).join(', ')}`,
            batch.flatMap((row) => columns.map((column) => toSqlValue(row[column]))),
        );
    }
}

/** Writes `columns` of `row` to the row with the same id. */
export function updateRow<Column extends string>(
    transaction: Transaction,
    table: string,
    columns: readonly Column[],
    row: Record<Column, SqlValue | boolean> & { id: string },
): Promise<void> {
    const updatedColumns = columns.filter((column) => column !== 'id');
    const assignments = updatedColumns.map((column) => `${column} = ?`).join(', ');
    const values = updatedColumns.map((column) => toSqlValue(row[column]));
    return transaction.runStatement(`UPDATE ${table} SET ${assignments} WHERE id = ?`, [
        ...values,
        row.id,
    ]);
}

/** Runs a query that returns one row with one numeric column, such as `SELECT COUNT(*)`. */
export async function queryNumber(
    transaction: Transaction,
    sql: string,
    parameters: SqlValue[] = [],
): Promise<number> {
    const [row] = await transaction.queryRows<Record<string, number>>(sql, parameters);
    return Object.values(row)[0];
}

/** Deletes the rows of every table and keeps the schema. */
export async function deleteAllRows(transaction: Transaction): Promise<void> {
    const tables = await transaction.queryRows<{ name: string }>(
        "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
    );
    for (const { name } of tables) {
        await transaction.runStatement(`DELETE FROM "${name}"`);
    }
}
