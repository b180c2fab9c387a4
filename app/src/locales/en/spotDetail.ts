export const spotDetail = {
    visits: 'Visits',
    visitStat_one: 'Visit',
    visitStat_other: 'Visits',
    lastVisit: 'Last visit',
    firstVisit: 'First visit',
    noVisitsMessage: 'Log each time you come here. Every day outdoors grows your world.',
    showEarlier_one: 'Show {{count, number}} earlier visit',
    showEarlier_other: 'Show {{count, number}} earlier visits',
    delete: 'Delete spot',
    deleteHint: 'Photos in your library are kept',
    missing: {
        title: 'This spot no longer exists',
        message: 'It is no longer in your journal.',
    },
};
