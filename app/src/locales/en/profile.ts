export const profile = {
    title: 'Profile',
    level: 'Level {{level}}',
    xpSummary: '{{xp, number}} XP · {{remainingXp, number}} to level {{nextLevel}}',
    levelProgress: 'Progress to level {{nextLevel}}',
    streak: {
        weekCount_one: '{{count}}-week streak',
        weekCount_other: '{{count}}-week streak',
        notStarted: 'No streak yet',
        ended: 'Streak ended',
        hints: {
            notStarted: 'Log a visit to start one.',
            pending: 'Get outside by Sunday to keep it going.',
            ended: 'Your next visit starts a new one.',
        },
        recentWeeks: 'Outdoors in {{activeCount}} of the last {{totalCount}} weeks',
    },
    stats: {
        spots_one: 'Spot',
        spots_other: 'Spots',
        visits_one: 'Visit',
        visits_other: 'Visits',
        days_one: 'Day outdoors',
        days_other: 'Days outdoors',
    },
    chart: {
        title: 'Visits per month',
        period: 'Last 12 months',
        empty: 'Log a visit and your year starts to take shape here.',
    },
    yearInReview: {
        title: 'Year in review',
        subtitle: 'Your year outdoors on one card',
    },
};
