import type { SqlDriver, SqlValue } from '../../app/src/ports/SqlDriver';

/** Wraps a driver so that its statements can be made to reject or to stay pending. */
export class FaultySqlDriver implements SqlDriver {
    private readonly driver: SqlDriver;
    private mode = 'working';
    private readonly resumeCallbacks: (() => void)[] = [];

    constructor(driver: SqlDriver) {
        this.driver = driver;
    }

    setMode(mode: 'working' | 'failing' | 'stalled'): void {
        this.mode = mode;
        if (mode !== 'stalled') {
            this.resumeCallbacks.splice(0).forEach((resume) => resume());
        }
    }

    /** Never fails, so that an open transaction can always roll back. */
    executeScript(sql: string): Promise<void> {
        return this.driver.executeScript(sql);
    }

    async runStatement(sql: string, parameters?: SqlValue[]): Promise<void> {
        await this.applyMode();
        return this.driver.runStatement(sql, parameters);
    }

    async queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
        await this.applyMode();
        return this.driver.queryRows<Row>(sql, parameters);
    }

    private async applyMode(): Promise<void> {
        if (this.mode === 'stalled') {
            await new Promise<void>((resolve) => this.resumeCallbacks.push(resolve));
        }
        if (this.mode === 'failing') {
            throw new Error('SQLITE_IOERR: mode is failing');
        }
    }
}
