export const onboarding = {
    journal: {
        title: 'Keep the places worth finding again',
        message:
            'Save a spot in one tap, then add photos, a rating and a note for every visit. It all stays on your phone.',
        sampleSpotName: 'Three Pine Isle',
    },
    discovery: {
        title: 'Your photos already know the way',
        message:
            'Fernmark reads where your pictures were taken and suggests spots you forgot. No photo is uploaded.',
        sampleResult: '7 forgotten spots found',
    },
    world: {
        title: 'Go outside and grow your world',
        message:
            'Every spot takes its place in a small 3D world that follows the real seasons and the time of day.',
    },
    getStarted: 'Get started',
    setup: {
        title: 'Before you set off',
        message: 'You can change all of this later.',
    },
    permissions: {
        title: 'Permissions',
        optional: 'Both are optional. Fernmark works without them.',
        allow: 'Set up',
        granted: 'Allowed',
        limited: 'Some photos',
        approximate: 'Approximate',
        photoLibrary: {
            title: 'Photos',
            message: 'Finds forgotten spots in your library. The scan runs on this phone only.',
            allow: 'Set up photo access',
        },
        location: {
            title: 'Location',
            message: 'Places a spot where you stand. Used only while the app is open.',
            allow: 'Set up location access',
        },
    },
    restoreHeading: 'Already have a journal?',
};
