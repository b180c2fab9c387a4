export const world = {
    title: 'Your world',
    tierNames: {
        '1': 'First Marker',
        '2': 'Little Isle',
        '3': 'Lone Summit',
        '4': 'Wild Valley',
        '5': 'Highlands',
        '6': 'Enchanted Forest',
    },
    daylight: {
        dawn: 'Dawn',
        day: 'Daytime',
        golden: 'Golden hour',
        night: 'Night',
    },
    seasons: {
        spring: 'Spring',
        summer: 'Summer',
        autumn: 'Autumn',
        winter: 'Winter',
    },
    resetView: 'Reset the view',
    share: 'Share your world',
    shareFailed: 'The picture of your world could not be made. Please try again.',
    tierPosition: 'Tier {{tier}} of {{tierCount}}',
    daysOutdoors: 'Days outdoors',
    nextTier_one: '{{count, number}} more day outdoors to reach <name>{{name}}</name>',
    nextTier_other: '{{count, number}} more days outdoors to reach <name>{{name}}</name>',
    nextTierLocked_one:
        '{{count, number}} more day outdoors and Premium unlock <name>{{name}}</name>',
    nextTierLocked_other:
        '{{count, number}} more days outdoors and Premium unlock <name>{{name}}</name>',
    earnedTierLocked: 'You have earned <name>{{name}}</name>. Unlock it with Premium.',
    finalTier: 'Your world is legendary.',
    emptyTitle: 'Add your first spot',
    emptyMessage:
        'Each place you save becomes a landmark, and days outdoors make your island grow.',
    summary: '{{name}}, tier {{tier}} of {{tierCount}}. {{spotCount}}. {{season}}. {{daylight}}.',
    spotList: 'Spots in your world',
    renderFailed: 'The 3D view could not start. Your spots are safe.',
    loadFailed: 'Your world could not be loaded. Your spots are safe.',
};
