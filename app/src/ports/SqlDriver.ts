export type SqlValue = string | number | null;

/** One connection to an SQLite database. Parameters are positional. */
export interface SqlDriver {
    executeScript(sql: string): Promise<void>;
    runStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
    queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}
