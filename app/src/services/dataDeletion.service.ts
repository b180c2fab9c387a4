import { deleteAllRows } from '../storage/sql';
import { signOut } from './account.service';
import type { ServiceContext } from './context';

/** Returns the app to the state of a new installation. The online backup is not affected. */
export async function deleteAllData(context: ServiceContext): Promise<void> {
    await signOut(context);
    await context.database.runTransaction(deleteAllRows);
    await context.documents.clear();
    await context.tileCache.clear();
    await context.cache.clear();
    await context.database.compact();
    await context.keyValueStore.clear();
    await context.settings.reset();
}
