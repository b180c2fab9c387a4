import { planReminders } from '../domain/progress/reminders';
import { createI18n } from '../locales/i18n';
import type { ServiceContext } from './context';
import { loadMemories, predictMemories } from './memory.service';

/** Replaces the pending notifications. Calls must not overlap. */
export async function scheduleReminders(context: ServiceContext): Promise<void> {
    const { notifications, language } = context.settings.get();
    if (!notifications || (await context.notifications.getPermission()) !== 'granted') {
        await context.notifications.clearAll();
        return;
    }
    // A memory generated today before 09:00 keeps its notification until it has been seen.
    const unseenMemories = (await loadMemories(context))
        .filter((memory) => !memory.seen)
        .map(({ kind, date, spot }) => ({ kind, date, spotId: spot.id }));
    const reminders = planReminders(
        [...unseenMemories, ...(await predictMemories(context))],
        context.clock.now(),
    );
    const { t } = createI18n(language);
    await context.notifications.replaceScheduled(
        reminders.map(({ kind, spotId, deliverAt }) => ({
            title: t(`memories.notifications.${kind}.title`),
            body: t(`memories.notifications.${kind}.body`),
            deliverAt,
            spotId,
        })),
        t('memories.title'),
    );
}

/**
 * Enabling requests the permission. The setting stays on after a denial, so that reminders start
 * as soon as the user allows them in the system settings.
 */
export async function setRemindersEnabled(
    context: ServiceContext,
    isEnabled: boolean,
): Promise<void> {
    if (isEnabled) {
        const { t } = createI18n(context.settings.get().language);
        await context.notifications.requestPermission(t('memories.title'));
    }
    await context.settings.update({ notifications: isEnabled });
}
