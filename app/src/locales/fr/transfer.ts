import type { transfer as source } from '../en/transfer';
import type { Translation } from '../translation';

export const transfer: Translation<typeof source> = {
    importTitle: 'Importer des spots',
    exportTitle: 'Exporter le journal',
    restoreArchive: 'Restaurer une archive',
    import: {
        title: 'Importer',
        introTitle: 'Retrouvez tous vos lieux',
        introMessage:
            'Choisissez un fichier d’une autre app. Un aperçu s’affiche avant tout ajout.',
        chooseFile: 'Choisir un fichier',
        chooseAnotherFile: 'Choisir un autre fichier',
        sources: {
            outdoor: 'Apps outdoor',
            google: 'Google Maps',
            spreadsheet: 'Tableurs',
            fernmark: 'Journal Fernmark',
        },
        privacy: 'Le fichier n’est lu que sur ce téléphone.',
        reading: 'Lecture du fichier…',
        failedTitle: 'Impossible d’importer ce fichier',
        noPointsTitle: 'Aucun lieu dans ce fichier',
        noPointsMessage:
            'Seuls les points isolés, comme les points GPS, deviennent des spots. Pas les traces ni les itinéraires.',
        foundCount_one: '{{count, number}} lieu trouvé',
        foundCount_other: '{{count, number}} lieux trouvés',
        changeFile: 'Changer',
        activity: 'Activité des nouveaux spots',
        limitTitle_one: 'Il reste de la place pour {{count, number}} spot',
        limitTitle_other: 'Il reste de la place pour {{count, number}} spots',
        limitMessage:
            'Un journal gratuit contient {{limit}} spots. Cochez ceux que vous voulez garder.',
        fullTitle: 'Votre journal est plein',
        fullMessage: 'Un journal gratuit contient {{limit}} spots. Premium est sans limite.',
        tabs: {
            new: 'Nouveaux {{total, number}}',
            duplicates: 'Doublons {{total, number}}',
            skipped: 'Ignorés {{total, number}}',
        },
        emptyTabs: {
            new: 'Ce fichier ne contient aucun nouveau spot.',
            duplicates: 'Aucun de ces lieux n’est encore dans votre journal.',
            skipped: 'Tous les lieux du fichier ont pu être lus.',
        },
        selection: 'Sélection : {{selected, number}} sur {{total, number}}',
        selectAll: 'Tout cocher',
        selectFirst: 'En cocher {{total, number}}',
        selectNone: 'Tout décocher',
        row: 'Ligne {{rowNumber}}',
        duplicateReason: 'Déjà dans votre journal ou dans ce fichier',
        truncatedCount_one: '{{count, number}} spot a un texte trop long, qui sera raccourci.',
        truncatedCount_other: '{{count, number}} spots ont un texte trop long, qui sera raccourci.',
        truncated: {
            name: 'Nom raccourci. Le nom complet ouvre la note.',
            note: 'Note raccourcie à {{limit, number}} caractères.',
        },
        unreadCount_one:
            '{{count, number}} spot a une date ou une évaluation ambiguë, qui sera gardée dans la note.',
        unreadCount_other:
            '{{count, number}} spots ont une date ou une évaluation ambiguë, qui sera gardée dans la note.',
        unread: {
            date: 'Date gardée dans la note. Écrivez les dates comme 31 mai 2026.',
            rating: 'Évaluation gardée dans la note. Évaluez de 1 à 5.',
        },
        skipReasons: {
            missingPosition: 'Le fichier n’indique pas de position',
            unreadablePosition: 'Les coordonnées sont illisibles ou ambiguës',
            positionOutOfRange: 'La latitude dépasse 90° ou la longitude 180°',
            notAPoint: 'Une ligne ou une zone, pas un lieu précis',
            tooManyCells:
                'Plus de valeurs que de colonnes. Mettez entre guillemets celles qui contiennent une virgule',
        },
        addedVisits_one: '{{count, number}} visite sera ajoutée à un spot que vous avez déjà.',
        addedVisits_other:
            '{{count, number}} visites seront ajoutées à des spots que vous avez déjà.',
        importSpots_one: 'Importer {{count, number}} spot',
        importSpots_other: 'Importer {{count, number}} spots',
        importVisits_one: 'Importer {{count, number}} visite',
        importVisits_other: 'Importer {{count, number}} visites',
        nothingToImport: 'Rien à importer',
        importing: 'Importation…',
        saveFailed:
            'Rien n’a été importé. Vérifiez l’espace libre sur votre téléphone, puis réessayez.',
        doneTitle: 'Ajouté à votre journal',
        showSpots: 'Voir mes spots',
    },
    export: {
        title: 'Exporter',
        format: 'Format',
        formats: {
            zip: {
                title: 'Archive complète',
                description:
                    'Tout, avec les photos et les vidéos. À restaurer sur un nouveau téléphone.',
            },
            json: {
                title: 'Données du journal',
                description: 'Spots, visites, notes et progression, sans photos ni vidéos.',
            },
            gpx: {
                title: 'Points GPS',
                description: 'Noms, positions et notes, pour d’autres apps de cartes et les GPS.',
            },
        },
        privacy:
            'Le fichier contient la position exacte de chaque spot. Ne le partagez qu’avec des personnes de confiance.',
        action: 'Exporter en {{format}}',
        writing: 'Préparation du fichier…',
        failed: 'Le fichier n’a pas pu être créé. Vérifiez l’espace libre sur votre téléphone, puis réessayez.',
        emptyTitle: 'Rien à exporter pour l’instant',
        emptyMessage: 'Dès votre premier spot, vous pourrez emporter votre journal partout.',
    },
    omittedMedia: {
        title_one: '{{count, number}} photo ou vidéo est endommagée ou manquante',
        title_other: '{{count, number}} photos ou vidéos sont endommagées ou manquantes',
        spots: 'Dans : {{spotNames}}',
        exportTitle: 'Le reste est prêt',
        exportMessage: 'L’archive contient tout le reste, dont tous vos spots, visites et notes.',
        exportConfirm: 'Exporter le reste',
        restoreMessage: 'Tout le reste peut être restauré.',
    },
    counts: {
        spotCount: 'Spots',
        visitCount: 'Visites',
        mediaCount: 'Photos, vidéos',
    },
    restore: {
        unpacking: 'Vérification de l’archive…',
        failedTitle: 'Impossible de restaurer cette archive',
        title: 'Restaurer votre journal ?',
        replaceTitle: 'Remplacer votre journal ?',
        dates: {
            archive: 'Cette archive date du {{date}} à {{time}}.',
            backup: 'Cette sauvegarde date du {{date}} à {{time}}.',
        },
        sides: {
            phone: 'Téléphone',
            archive: 'Archive',
            backup: 'Sauvegarde',
        },
        warning: 'Le journal de ce téléphone sera remplacé. Cette action est définitive.',
        confirm: 'Restaurer',
        replace: 'Remplacer',
        restoring: 'Restauration du journal…',
        unchanged: 'Votre journal n’a pas changé',
        done: 'Journal restauré',
    },
    errors: {
        emptyFile: 'Le fichier est vide.',
        fileTooLarge:
            'Le fichier dépasse {{maxMegabytes}} Mo une fois décompressé. Divisez-le en plusieurs fichiers.',
        tooManyPoints:
            'Le fichier contient plus de {{maxPointCount, number}} lieux. Divisez-le en plusieurs fichiers.',
        unsupportedFormat:
            'Fernmark lit les formats GPX, KML, KMZ, GeoJSON, CSV et son propre JSON. Enregistrez un tableur en CSV et décompressez d’abord un export Google Takeout.',
        notUtf8:
            'Le fichier n’est pas en UTF-8, ses accents seraient donc faussés. Réenregistrez-le en UTF-8 (dans Excel, choisissez « CSV UTF-8 »).',
        malformedFile:
            'Le fichier est endommagé ou incomplet. Exportez-le ou téléchargez-le à nouveau.',
        unbalancedQuote:
            'Un guillemet de la ligne {{rowNumber}} est mal placé ou jamais fermé. Corrigez-le et réessayez.',
        missingCoordinateColumns:
            'Aucune colonne de coordonnées n’a été trouvée. Ajoutez un en-tête avec « Latitude » et « Longitude », en degrés. Les coordonnées UTM ou suisses doivent d’abord être converties.',
        ambiguousCoordinateColumns:
            'L’en-tête de la ligne {{rowNumber}} a plusieurs colonnes pour la même coordonnée. Gardez une seule latitude et une seule longitude.',
        unexpectedArchive:
            'Il s’agit d’une archive Fernmark complète. Ouvrez-la avec « Restaurer une archive » dans les réglages.',
        notAnArchive:
            'Ce n’est pas une archive Fernmark complète. Choisissez le fichier ZIP que vous avez exporté. Pour les autres fichiers, utilisez « Importer des spots ».',
        newerVersion:
            'Ce journal vient d’une version plus récente de Fernmark. Mettez l’app à jour et réessayez.',
        invalidSnapshot:
            'Le journal enregistré est endommagé ou a été modifié, il est donc illisible.',
        corruptMedia: 'Une photo ou une vidéo du journal enregistré est manquante ou endommagée.',
        unknown:
            'Un fichier n’a pas pu être lu ou enregistré. Vérifiez l’espace libre sur votre téléphone, puis réessayez.',
    },
};
