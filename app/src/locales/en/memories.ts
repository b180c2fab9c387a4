export const memories = {
    title: 'Memories',
    today: 'Today',
    earlierThisMonth: 'Earlier this month',
    new: 'New',
    quotation: '“{{text}}”',
    anniversary: {
        today_one: 'On this day, a year ago',
        today_other: 'On this day, {{count}} years ago',
        earlier_one: '{{date}}, a year ago',
        earlier_other: '{{date}}, {{count}} years ago',
        message: 'You were here on {{date}}.',
    },
    seasonal: {
        label: 'Back in season',
        message: '{{month}} is the month. Start again at {{spotName}}.',
    },
    neglected: {
        label: 'A favourite is waiting',
        message: 'Your last visit was on {{date}}.',
        neverVisited: 'Saved over a year ago, and no visit yet.',
    },
    empty: {
        title: 'Memories take a little time',
        withDate: 'Your first one arrives on {{date}}. Older photos can bring it sooner.',
        withoutDate:
            'Your first one arrives a year after your first visit. Older photos can bring it sooner.',
    },
    next: 'Your next memory arrives on {{date}}.',
    premium: {
        title: 'More reasons to go back',
        message: 'Premium tells you when an activity is back in season or a favourite is waiting.',
    },
    notifications: {
        title: 'Memory notifications',
        subtitle: 'At 9:00, on days with a memory',
        denied: 'Notifications for Fernmark are turned off on this phone.',
        anniversary: {
            title: 'On this day',
            body: 'You were outdoors on this date. See where.',
        },
        seasonal: {
            title: 'Back in season',
            body: 'It’s the right time of year for one of your spots.',
        },
        neglected: {
            title: 'A favourite is waiting',
            body: 'It’s been a year. Time to go back?',
        },
    },
};
