export const spotEdit = {
    newTitle: 'New spot',
    editTitle: 'Edit spot',
    name: 'Name',
    namePlaceholder: 'Name this spot',
    activity: 'Activity',
    coordinates: 'Coordinates',
    coordinatesPlaceholder: 'Type or paste',
    adjust: 'Adjust',
    adjustLabel: 'Adjust on the map',
    map: 'Map',
    mapLabel: 'Choose on the map',
    note: 'Note',
    notePlaceholder: 'How to get there, when to go, what to bring',
    save: 'Save spot',
    saved: 'Spot saved',
    accuracyWarning: {
        title: 'Only accurate to {{distance}}',
        message: 'You can still save, or adjust the pin.',
    },
    origins: {
        device: 'Your position',
        staleFix: 'Your last known position',
        mapCentre: 'Map centre, not your position',
        map: 'Placed on the map',
        photos: 'From your photos',
    },
    readAs: 'Read as {{coordinates}}',
    picker: {
        title: 'Choose an activity',
        family: 'Family',
        activities: '{{family}} activities',
    },
    errors: {
        nameRequired: 'Enter a name to save this spot',
        nameTooLong: 'Shorten the name to {{maxNameLength, number}} characters',
        noteTooLong: 'Shorten the note to {{maxNoteLength, number}} characters',
        activityRequired: 'Every spot needs an activity',
        empty: 'Enter coordinates or choose the spot on the map',
        unrecognised: 'Enter a latitude and a longitude, such as 46.5, 8.25',
        incomplete: 'That is only one value. Enter both, such as 46.5, 8.25',
        ambiguousCommas:
            'The commas can be read in two ways. Put a space between latitude and longitude',
        ambiguousHemisphere: 'O can mean east or west. Use E or W',
        conflictingHemispheres:
            'The directions conflict. Use one of N or S and one of E or W, without minus signs',
        latitudeRange: 'Latitude must be between −90 and 90',
        longitudeRange: 'Longitude must be between −180 and 180',
        minutesRange: 'Minutes and seconds must be below 60',
        projectedGrid:
            'This looks like a Swiss or UTM grid reference. Enter degrees (WGS 84) instead',
        linkWithoutPosition:
            'No coordinates were found in this link. Open it and copy them from the map',
        visitInFuture: 'A visit cannot be in the future',
        spotLimitReached:
            'A free journal holds {{freeSpotLimit, number}} spots. Saving this one needs Premium.',
        mediaLimitReached:
            'A spot holds up to {{maxMediaCount, number}} photos and videos. Remove some to save.',
        saveFailed:
            'Could not save. Nothing is lost: check your phone’s free storage and try again.',
    },
    discard: {
        title: 'Discard your changes?',
        message: 'What you entered here has not been saved.',
    },
    draft: {
        restored: 'Your unsaved changes are back.',
        title: 'You have an unsaved spot',
        message: 'Finish it first, or discard it to start the new one.',
        namedMessage: 'Finish “{{name}}” first, or discard it to start the new one.',
        resume: 'Finish that spot',
        replace: 'Discard and start new',
    },
    here: {
        locating: {
            title: 'Finding your position…',
            message: 'This is quickest under open sky.',
        },
        denied: {
            title: 'Location access is off',
            message:
                'Allow it in your phone’s settings to save where you are standing, or place this spot yourself.',
        },
        servicesOff: {
            title: 'Location services are off',
            message:
                'Turn on location in your phone’s settings and try again, or place this spot yourself.',
        },
        timeout: {
            title: 'No position found',
            message:
                'Rock, trees and roofs can block the signal. Move into the open and try again, or place this spot yourself.',
        },
        useMapCentre: 'Use the map centre',
        setManually: 'Place it myself',
    },
};
