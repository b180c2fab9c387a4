import { DISCOVERY_SCHEMA } from './schema/discovery.schema';
import { JOURNAL_SCHEMA } from './schema/journal.schema';
import { PROGRESS_SCHEMA } from './schema/progress.schema';
import { WORLD_SCHEMA } from './schema/world.schema';

/**
 * The script at index N upgrades `PRAGMA user_version` from N to N + 1. Released scripts, and the
 * files in schema/ that make up the first one, never change: append a new script instead.
 */
export const MIGRATIONS: readonly string[] = [
    JOURNAL_SCHEMA + DISCOVERY_SCHEMA + PROGRESS_SCHEMA + WORLD_SCHEMA,
];
