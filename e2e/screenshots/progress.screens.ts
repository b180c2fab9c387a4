import type { PreviewOptions } from '../../dev/preview/previewOptions';
import { expect } from '../support/fixtures';
import { fillSpotForm, startSpot } from '../support/journalSteps';
import type { PreviewApp } from '../support/PreviewApp';
import { defineScreens } from '../support/screens';
import { openSettings } from '../support/settingsSteps';

type Options = Partial<PreviewOptions>;

const FREE_DEMO: Options = { demo: '1', premium: '0' };

async function openProfile(app: PreviewApp, options: Options = {}): Promise<void> {
    await app.open(options);
    await app.openTab('profile');
    await expect(app.getText(app.t('challenges.title'))).toBeVisible();
}

async function openTrophies(app: PreviewApp, options: Options = {}): Promise<void> {
    await openProfile(app, options);
    await app.pressButton(new RegExp(`^${app.t('trophies.title')},`));
    await expect(app.page.getByRole('tab', { name: app.t('trophies.filters.all') })).toBeVisible();
}

async function openMemories(app: PreviewApp, options: Options = {}): Promise<void> {
    await app.open(options);
    await app.openTab('memories');
}

async function openTabWithDatabase(
    app: PreviewApp,
    tab: 'profile' | 'memories',
    database: Options['database'],
): Promise<void> {
    await app.open();
    await app.setOptions({ database });
    await app.openTab(tab);
}

/** Scrolls a virtualized list until a button that matches `name` is rendered. */
async function scrollToButton(app: PreviewApp, name: RegExp): Promise<void> {
    await app.page.mouse.move(160, 400);
    await expect(async () => {
        await app.page.mouse.wheel(0, 20_000);
        await expect(app.getButton(name).last()).toBeVisible({ timeout: 1000 });
    }).toPass();
}

defineScreens('progress', {
    profile: (app) => openProfile(app, { demo: '1' }),
    profileEmpty: (app) => openProfile(app),
    profileChart: async (app) => {
        await openProfile(app, { demo: '1' });
        await app.getText(app.t('profile.yearInReview.subtitle')).scrollIntoViewIfNeeded();
    },
    profileLoading: (app) => openTabWithDatabase(app, 'profile', 'stalled'),
    profileError: async (app) => {
        await openTabWithDatabase(app, 'profile', 'failing');
        await expect(app.getButton(app.t('common.retry'))).toBeVisible();
    },
    trophies: (app) => openTrophies(app, { demo: '1' }),
    trophiesEmpty: async (app) => {
        await openTrophies(app);
        await app.page.getByRole('tab', { name: app.t('trophies.filters.unlocked') }).click();
    },
    trophiesLocked: (app) => openTrophies(app),
    trophyUnlocked: async (app) => {
        await openTrophies(app, { demo: '1' });
        await app
            .getButton(new RegExp(`, ${app.t('trophies.tiers.gold')}$`))
            .first()
            .click();
        await expect(app.page.getByRole('dialog')).toBeVisible();
    },
    trophyPremium: async (app) => {
        const name = new RegExp(`, ${app.t('common.premium')}$`);
        await openTrophies(app, FREE_DEMO);
        await scrollToButton(app, name);
        await app.pressButton(name);
        await expect(app.getButton(app.t('common.unlockPremium'))).toBeVisible();
    },
    celebration: async (app) => {
        await app.page.emulateMedia({ reducedMotion: 'no-preference' });
        await app.open();
        await startSpot(app);
        await fillSpotForm(app, { name: 'Silverthread Falls' });
        await app.pressButton(app.t('spotEdit.save'));
        await expect(app.page.getByTestId('celebration')).toBeVisible();
    },
    celebrationSummary: async (app) => {
        await openProfile(app, FREE_DEMO);
        await app.setOptions({ premium: '1' });
        await expect(app.page.getByTestId('celebration')).toBeVisible();
    },
    memories: async (app) => {
        await openMemories(app, { demo: '1' });
        await expect(app.getText(app.t('memories.today'))).toBeVisible();
    },
    memoriesLocked: async (app) => {
        await openMemories(app, FREE_DEMO);
        await expect(app.getText(app.t('memories.today'))).toBeVisible();
        await scrollToButton(app, new RegExp(app.t('memories.premium.title')));
    },
    memoriesEmpty: async (app) => {
        await openMemories(app);
        await expect(app.getText(app.t('memories.empty.title'))).toBeVisible();
    },
    memoriesLoading: (app) => openTabWithDatabase(app, 'memories', 'stalled'),
    memoriesError: async (app) => {
        await openTabWithDatabase(app, 'memories', 'failing');
        await expect(app.getButton(app.t('common.retry'))).toBeVisible();
    },
    notificationsDenied: async (app) => {
        await app.open({ notifications: 'denied' });
        await openSettings(app);
        await app.page.getByRole('switch', { name: app.t('memories.notifications.title') }).click();
        await expect(app.getText(app.t('memories.notifications.denied'))).toBeVisible();
    },
});
