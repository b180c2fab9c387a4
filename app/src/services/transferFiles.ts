/** Temporary files of imports, exports and share cards, in the cache. */
import { getToday, type ServiceContext } from './context';

const TRANSFER_DIRECTORY = 'transfer';

export function getTransferPath(fileName: string): string {
    return `${TRANSFER_DIRECTORY}/${fileName}`;
}

export function getExportPath(context: ServiceContext, extension: string): string {
    return getTransferPath(`fernmark-${getToday(context)}.${extension}`);
}

export function writeTextFile(
    { cache }: ServiceContext,
    path: string,
    text: string,
): Promise<void> {
    return cache.writeBytes(path, new TextEncoder().encode(text));
}

/** Moves a file that another port created into the cache, and deletes it once `task` settles. */
export async function consumeTemporaryFile<Result>(
    { cache, idGenerator }: ServiceContext,
    uri: string,
    task: (path: string) => Promise<Result>,
): Promise<Result> {
    const path = getTransferPath(idGenerator.createId());
    await cache.moveFrom(uri, path);
    try {
        return await task(path);
    } finally {
        await cache.deleteFile(path);
    }
}

/** Call it at launch only: another app may read a shared file after the share sheet has closed. */
export function deleteTransferFiles({ cache }: ServiceContext): Promise<void> {
    return cache.deleteDirectory(TRANSFER_DIRECTORY);
}
