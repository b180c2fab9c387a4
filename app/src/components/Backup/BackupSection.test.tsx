import { screen } from '@testing-library/react-native';

import {
    addPhotoSpot,
    createSignedInContext,
    runBackup,
} from '../../../../dev/testing/backupFixtures';
import type { TestContext } from '../../../../dev/testing/createTestContext';
import { pressControl } from '../../../../dev/testing/journalSteps';
import { renderApp } from '../../../../dev/testing/renderApp';
import { openTransferRow } from '../../../../dev/testing/transferSteps';

let context: TestContext;

async function backUpOtherPhone() {
    const otherPhone = await createSignedInContext(context.server);
    await addPhotoSpot(otherPhone, 'Ridge', 1);
    await runBackup(otherPhone);
}

beforeEach(async () => {
    context = await createSignedInContext();
});

describe('BackupSection', () => {
    it('shows the time and size of a finished backup', async () => {
        await addPhotoSpot(context, 'Cove', 1);
        await openTransferRow(context, 'Back up now');
        expect(await screen.findByText('Today at 9:41 · 1 spot')).toBeOnTheScreen();
    });

    it('can be cancelled while it waits for a retry', async () => {
        context.server.interceptor = async () => ({ status: 503 });
        await openTransferRow(context, 'Back up now');
        await screen.findByLabelText('Connection problem. Trying again in 0:05');
        await pressControl('Cancel');
        expect(await screen.findByText('Not backed up yet')).toBeOnTheScreen();
    });

    it.each(['Back up now', 'Restore'])('opens Premium when "%s" gets a 402', async (label) => {
        context.server.isPremium = false;
        await openTransferRow(context, label);
        expect(await screen.findByRole('button', { name: 'Close' })).toBeOnTheScreen();
    });

    it.each(['Back up now', 'Restore'])('asks to sign in when "%s" gets a 401', async (label) => {
        context.server.tokens.clear();
        await openTransferRow(context, label);
        expect(await screen.findByText('Sign in again')).toBeOnTheScreen();
    });

    it('restores the other journal when the user chooses it in a conflict', async () => {
        await backUpOtherPhone();
        await openTransferRow(context, 'Back up now');
        await screen.findByLabelText('Spots: This phone 0, Backup 1');
        await pressControl('Restore the backup');
        await pressControl('Download and restore');
        await screen.findByText('Restore your journal?');
        await pressControl('Restore');
        expect(await screen.findByText('Today at 9:41 · 1 spot')).toBeOnTheScreen();
    });

    it('reports a blocked automatic backup on the home screen', async () => {
        await backUpOtherPhone();
        await context.settings.update({ automaticBackup: true });
        await renderApp(context);
        expect(await screen.findByText('Automatic backup needs your attention')).toBeOnTheScreen();
    });
});

describe('automatic backup after Premium lapses', () => {
    beforeEach(async () => {
        await context.billing.lapsePremium();
        await context.settings.update({ automaticBackup: true, premium: false });
    });

    it('is reported on the home screen', async () => {
        await renderApp(context);
        expect(await screen.findByText('Automatic backup needs your attention')).toBeOnTheScreen();
    });

    it('can be turned off', async () => {
        await renderApp(context);
        await pressControl('Settings');
        await pressControl(/^Automatic backup/, 'switch');
        expect(screen.getByRole('switch', { name: /^Automatic backup/ })).not.toBeChecked();
    });
});
