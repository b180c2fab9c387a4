import type { world as source } from '../en/world';
import type { Translation } from '../translation';

export const world: Translation<typeof source> = {
    title: 'Votre monde',
    tierNames: {
        '1': 'Premier repère',
        '2': 'Petite île',
        '3': 'Pic solitaire',
        '4': 'Vallée sauvage',
        '5': 'Hautes terres',
        '6': 'Forêt enchantée',
    },
    daylight: {
        dawn: 'Aube',
        day: 'Journée',
        golden: 'Heure dorée',
        night: 'Nuit',
    },
    seasons: {
        spring: 'Printemps',
        summer: 'Été',
        autumn: 'Automne',
        winter: 'Hiver',
    },
    resetView: 'Recentrer la vue',
    share: 'Partager votre monde',
    shareFailed: 'L’image de votre monde n’a pas pu être créée. Veuillez réessayer.',
    tierPosition: 'Palier {{tier}} sur {{tierCount}}',
    daysOutdoors: 'Jours dehors',
    nextTier_one: 'Encore {{count, number}} jour dehors pour atteindre <name>{{name}}</name>',
    nextTier_other: 'Encore {{count, number}} jours dehors pour atteindre <name>{{name}}</name>',
    nextTierLocked_one:
        'Encore {{count, number}} jour dehors et Premium pour débloquer <name>{{name}}</name>',
    nextTierLocked_other:
        'Encore {{count, number}} jours dehors et Premium pour débloquer <name>{{name}}</name>',
    earnedTierLocked:
        'Vous avez atteint le palier <name>{{name}}</name>. Débloquez-le avec Premium.',
    finalTier: 'Votre monde est légendaire.',
    emptyTitle: 'Ajoutez votre premier spot',
    emptyMessage:
        'Chaque lieu enregistré prend place sur votre île, et vos jours dehors la font grandir.',
    summary:
        '{{name}}, palier {{tier}} sur {{tierCount}}. {{spotCount}}. {{season}}. {{daylight}}.',
    spotList: 'Spots de votre monde',
    renderFailed: 'La vue 3D n’a pas pu démarrer. Vos spots sont intacts.',
    loadFailed: 'Votre monde n’a pas pu être chargé. Vos spots sont intacts.',
};
