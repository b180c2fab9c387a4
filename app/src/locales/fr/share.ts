import type { share as source } from '../en/share';
import type { Translation } from '../translation';

export const share: Translation<typeof source> = {
    shareCard: 'Partager l’image',
    preview: 'Aperçu de l’image',
    failed: 'L’image n’a pas pu être créée. Veuillez réessayer.',
    noPosition: 'Cette image ne montre ni nom ni position de spot.',
    includeLocation: 'Inclure la position',
    locationOff: 'Non : ni coordonnées, ni carte, ni nom de lieu sur l’image.',
    locationOn: 'Oui : quiconque voit l’image peut trouver ce spot.',
    editTitle: 'Modifier le titre',
    titleLabel: 'Titre de l’image',
    titleHelp: 'Un nom peut trahir un lieu. Votre spot garde le sien.',
    picture: 'Image',
    photoOption: 'Photo {{photoNumber}}',
    illustrationOption: 'Illustration',
    worldHeading: 'Mon monde',
    outdoorDayCount_one: '{{count, number}} jour dehors',
    outdoorDayCount_other: '{{count, number}} jours dehors',
    year: {
        title: 'Rétrospective',
        selector: 'Année',
        heading: 'Mon année au grand air',
        outdoorDayCount_one: 'jour dehors',
        outdoorDayCount_other: 'jours dehors',
        newSpotCount_one: 'nouveau spot',
        newSpotCount_other: 'nouveaux spots',
        visitCount_one: 'visite',
        visitCount_other: 'visites',
        emptyTitle: 'Votre année commence par un spot',
        emptyMessage:
            'Enregistrez des spots et des visites : votre année au grand air prendra forme ici.',
    },
};
