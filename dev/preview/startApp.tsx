import { registerRootComponent } from 'expo';

import { App } from '../../app/src/App';
import { openServiceContext } from '../../app/src/services/context';
import { refreshEntitlement } from '../../app/src/services/premium.service';
import { countSpots } from '../../app/src/storage/spot.repository';
import { seedDemoJournal } from '../demo/seedDemoJournal';
import { seedWorldJournal } from '../demo/seedWorldJournal';
import { applyOptions } from './applyOptions';
import { createPreviewDependencies, type PreviewDependencies } from './previewDependencies';
import { type PreviewOptions, readPreviewOptions, writePreviewOptions } from './previewOptions';

declare global {
    interface Window {
        /** The interface of the running preview for the control panel and the end-to-end tests. */
        preview: {
            dependencies: PreviewDependencies;
            setOptions(changes: Partial<PreviewOptions>): Promise<void>;
        };
    }
}

async function prepareJournal(
    dependencies: PreviewDependencies,
    options: PreviewOptions,
): Promise<void> {
    const context = await openServiceContext(dependencies);
    const isEmpty = (await context.database.runTransaction(countSpots)) === 0;
    const hasSeed = options.demo === '1' || options.world !== '';
    const shouldSeed = hasSeed && isEmpty;
    if (options.language) {
        await context.settings.update({ language: options.language });
    }
    if (hasSeed || options.onboarded === '1') {
        await context.settings.update({ onboardingCompleted: true });
    }
    if (shouldSeed && options.premium === '') {
        await context.billing.grantPremium();
    }
    await refreshEntitlement(context);
    if (shouldSeed) {
        await (options.world ? seedWorldJournal(context, options.world) : seedDemoJournal(context));
    }
}

export async function startApp(): Promise<void> {
    const options = readPreviewOptions(window.location.search);
    const { billing, database, diskFull, ...faultlessOptions } = options;
    const dependencies = await createPreviewDependencies(options);
    await applyOptions(dependencies, faultlessOptions);
    await prepareJournal(dependencies, options);
    await applyOptions(dependencies, { billing, database, diskFull });

    window.preview = {
        dependencies,
        async setOptions(changes) {
            writePreviewOptions(changes);
            await applyOptions(dependencies, changes);
            // On a phone these settings change outside the app, which then returns to the foreground.
            document.dispatchEvent(new Event('visibilitychange'));
        },
    };
    registerRootComponent(() => <App dependencies={dependencies} />);
}
