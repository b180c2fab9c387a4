export const spotList = {
    searchPlaceholder: 'Search by name',
    favourites: 'Favourites',
    filterByActivity: 'Filter by activity',
    sortBy: 'Sort by',
    sortedBy: 'Sort by: {{order}}',
    sortOrders: {
        newest: 'Date added',
        lastVisit: 'Last visit',
        rating: 'Rating',
        nearest: 'Nearest',
        name: 'Name',
    },
    position: {
        locating: 'Finding your position…',
        denied: 'Allow location access to see the nearest spots first.',
        servicesOff: 'Turn on location services to see the nearest spots first.',
        unavailable: 'Your position was not found, so the newest spots come first.',
        stale: 'Distances are from your last known position.',
    },
    add: {
        title: 'Add a spot',
        hereHint: 'Save the place where you stand',
        coordinates: 'Enter coordinates',
        coordinatesHint: 'Type or paste a position',
        scanHint: 'Find the places you photographed',
        import: 'Import a file',
        importHint: 'Bring your places from another app',
    },
    empty: {
        title: 'No spots yet',
        message:
            'Start with the places already hiding in your photos, or save the one you are standing in.',
        privacyNote: 'The scan never uploads a photo',
    },
    noResults: {
        title: 'No matching spots',
        message: 'Check the spelling, or try fewer filters.',
        showAll: 'Show all spots',
    },
    deletion: {
        title: 'Delete {{name}}?',
        message: 'This cannot be undone. Photos in your library are kept.',
        messageWithVisits_one: 'Its visit is deleted too. Photos in your library are kept.',
        messageWithVisits_other:
            'Its {{count, number}} visits are deleted too. Photos in your library are kept.',
        done: 'Spot deleted',
    },
};
