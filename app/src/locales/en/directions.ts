export const directions = {
    showOnMap: 'Show on map',
    accurateTo: 'Accurate to {{distance}}',
    copy: 'Copy',
    copied: 'Coordinates copied',
    copyFailed: 'Could not copy the coordinates.',
    mapsApp: {
        action: 'Open in maps',
        title: 'Open in your maps app?',
        message:
            'This hands the spot’s position to that app, which may send it to its provider. The name and your notes stay in Fernmark.',
        confirm: 'Open',
        missing: 'No maps app was found. You can copy the coordinates instead.',
    },
    sun: {
        title: 'Light today',
        timeZone: 'In your time zone',
        sunrise: 'Sunrise',
        sunset: 'Sunset',
        goldenHour: 'Golden hour',
        polarDay: 'Midnight sun: the sun does not set today.',
        polarNight: 'Polar night: the sun does not rise today.',
    },
    compass: {
        title: 'Compass',
        locating: 'Finding your position…',
        straightLine: 'in a straight line',
        arrived: 'You have arrived',
        bearing: 'Bearing',
        accuracy: 'GPS accuracy',
        clockDirection: 'The spot is at {{hour}} o’clock',
        hint: 'Works offline. Hold your phone flat and mind the terrain: the arrow knows no paths.',
        noHeading: 'No compass signal. Point the top of your phone north to read the arrow.',
        stalePosition: 'From your last known position. Waiting for GPS…',
        weakSignal: 'Your position is too imprecise to trust the arrow this close to the spot.',
        spotMissing: 'This spot no longer exists',
        points: {
            n: 'N',
            ne: 'NE',
            e: 'E',
            se: 'SE',
            s: 'S',
            sw: 'SW',
            w: 'W',
            nw: 'NW',
        },
    },
    locationFailures: {
        denied: {
            title: 'Location access is off',
            message:
                'The compass needs your position to point the way. It never leaves your phone.',
        },
        servicesOff: {
            title: 'Location services are off',
            message: 'Turn on location in your phone’s settings, then try again.',
        },
        timeout: {
            title: 'No GPS signal yet',
            message: 'Move to a place with a clear view of the sky, then try again.',
        },
    },
};
