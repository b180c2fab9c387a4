import type { PreviewOptions } from '../../dev/preview/previewOptions';
import type { PreviewApp } from './PreviewApp';

/** A free installation with 30 spots and no visits. */
export const FULL_FREE_JOURNAL: Partial<PreviewOptions> = { world: '30,0', premium: '0' };

export async function openPremium(
    app: PreviewApp,
    options: Partial<PreviewOptions> = {},
): Promise<void> {
    await app.open(options);
    await app.openTab('profile');
    await app.pressButton(app.t('common.premium'));
}

export async function purchaseYearlyPlan(app: PreviewApp): Promise<void> {
    await app.pressButton(new RegExp(app.t('premium.plans.subscribe.year', { price: '.+' })));
}
