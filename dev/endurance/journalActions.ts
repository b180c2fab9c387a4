/** Actions on the whole journal, the entitlement and the device. */
import { millisecondsInDay } from 'date-fns/constants';

import { signIn } from '../../app/src/services/account.service';
import { stageArchive, writeArchive } from '../../app/src/services/archive.service';
import { openServiceContext } from '../../app/src/services/context';
import { importSpots, previewImport } from '../../app/src/services/import.service';
import { deleteOrphanFiles } from '../../app/src/services/mediaFile.service';
import { generateMemories } from '../../app/src/services/memory.service';
import { refreshEntitlement } from '../../app/src/services/premium.service';
import { commitRestore } from '../../app/src/services/restore.service';
import { loadSpotSummaries } from '../../app/src/services/spot.service';
import { FAKE_CODE } from '../fakes/FakeServer';
import { runBackup, runRestore, TEST_EMAIL } from '../testing/backupFixtures';
import { addPhotoFiles } from '../testing/builders';
import { type Action, expectSpotLimit } from './action';
import { buildModelSpot, hasCapacity } from './journalModel';

const ARCHIVE_PATH = 'endurance.zip';
const IMPORTED_SPOT_COUNT = 9;

export const JOURNAL_ACTIONS: Record<string, Action> = {
    async importFile(context, model) {
        const names = Array.from(
            { length: IMPORTED_SPOT_COUNT },
            (_, index) => `Imported ${model.stepIndex}.${index}`,
        );
        const rows = names.map((name, index) => `${name},${index + 1},${model.stepIndex}`);
        const bytes = new TextEncoder().encode(['name,lat,lon', ...rows].join('\n'));
        await context.cache.writeBytes('spots.csv', bytes);
        const preview = await previewImport(context, {
            name: 'spots.csv',
            uri: context.cache.getUri('spots.csv'),
            byteCount: bytes.length,
        });
        const result = importSpots(context, {
            preview,
            selectedSpots: preview.newSpots,
            defaultActivityId: 'canoeing',
        });
        if (!hasCapacity(model, IMPORTED_SPOT_COUNT)) {
            return expectSpotLimit(result);
        }
        await result;
        const summaries = await loadSpotSummaries(context);
        for (const name of names) {
            const spotId = summaries.find((summary) => summary.name === name)?.id ?? 'missing';
            model.journal.spotsById[spotId] = buildModelSpot(name);
        }
    },

    async upgradeToPremium(context, model) {
        await context.billing.grantPremium();
        await refreshEntitlement(context);
        model.isPremium = true;
    },

    async lapsePremium(context, model) {
        await context.billing.lapsePremium();
        await refreshEntitlement(context);
        model.isPremium = false;
    },

    async changeDate(context, _model, { dayCount }) {
        context.clock.advanceTime(dayCount * millisecondsInDay);
        await generateMemories(context);
    },

    async exportArchive(context, model) {
        await writeArchive(context, ARCHIVE_PATH, {});
        model.archivedJournal = structuredClone(model.journal);
    },

    async restoreArchive(context, model) {
        if (model.archivedJournal) {
            await context.cache.copyFrom(context.cache.getUri(ARCHIVE_PATH), 'copy.zip');
            await commitRestore(
                context,
                await stageArchive(context, context.cache.getUri('copy.zip')),
            );
            model.journal = structuredClone(model.archivedJournal);
        }
    },

    async backUpOnline(context, model) {
        if (model.isPremium) {
            await signIn(context, TEST_EMAIL, FAKE_CODE);
            const conflict = await runBackup(context);
            if (conflict) {
                expect(
                    await runBackup(context, { replacedEtag: conflict.cloudSnapshot.etag }),
                ).toBeNull();
            }
            model.backedUpJournal = structuredClone(model.journal);
        }
    },

    async restoreBackup(context, model) {
        if (model.isPremium && model.backedUpJournal) {
            await signIn(context, TEST_EMAIL, FAKE_CODE);
            await runRestore(context);
            model.journal = structuredClone(model.backedUpJournal);
        }
    },

    /** The app is killed while a form holds copied photos that no draft refers to yet. */
    async restartApp(context, _model, { photoCount }) {
        await addPhotoFiles(context, photoCount);
        Object.assign(context, await openServiceContext(context));
        await deleteOrphanFiles(context);
    },
};
