import { toLocalDate } from '../domain/dates';
import { isPremiumActive } from '../domain/premium';
import { chooseLanguage } from '../domain/settings';
import type { LocalDate } from '../domain/types';
import type { AppDependencies } from '../ports/AppDependencies';
import { type Database, openDatabase } from '../storage/database';
import { openSettingsStorage, type SettingsStorage } from '../storage/settingsStorage';

/** The first argument of every service function. */
export interface ServiceContext extends AppDependencies {
    database: Database;
    settings: SettingsStorage;
}

export async function openServiceContext<Dependencies extends AppDependencies>(
    dependencies: Dependencies,
): Promise<Dependencies & ServiceContext> {
    const [database, settings] = await Promise.all([
        dependencies.openSqlDriver().then((driver) => openDatabase(driver)),
        openSettingsStorage(
            dependencies.keyValueStore,
            chooseLanguage(dependencies.getDeviceLanguages()),
        ),
    ]);
    return { ...dependencies, database, settings };
}

export function hasPremium(context: ServiceContext): boolean {
    return isPremiumActive(context.settings.get(), context.clock.now());
}

export function getToday({ clock }: ServiceContext): LocalDate {
    return toLocalDate(clock.now());
}
