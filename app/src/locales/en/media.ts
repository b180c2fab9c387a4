export const media = {
    label: 'Photos and videos',
    add: 'Add photos or videos',
    addShort: 'Add',
    videoLimit: 'Videos up to {{minutes, number}} min',
    freeSlots: 'Room for {{freeSlotCount, number}} more',
    full: 'This spot holds {{limit, number}} photos and videos, its visits included. Remove one to add another.',
    itemLabel: {
        photo: 'Photo {{position, number}} of {{total, number}}',
        video: 'Video {{position, number}} of {{total, number}}',
    },
    removeItem: 'Remove: {{item}}',
    picking: 'Loading your selection…',
    copying: 'Copying {{position, number}} of {{total, number}}…',
    stopCopying: 'Stop',
    pickFailed:
        'Your selection could not be loaded. Items stored only in the cloud need a connection.',
    rejectedCount_one: '{{count, number}} item was not added',
    rejectedCount_other: '{{count, number}} items were not added',
    rejections: {
        videoTooLong: 'Longer than {{minutes, number}} minutes: {{names}}',
        limitReached: 'Over the limit of {{limit, number}} per spot: {{names}}',
        copyFailed:
            'Could not be copied (storage full, unreadable, or only in the cloud): {{names}}',
    },
    previous: 'Previous',
    next: 'Next',
    setCover: 'Use as cover',
    isCover: 'Cover',
    unreadable: 'This photo could not be opened.',
    removeTitle: {
        photo: 'Remove this photo?',
        video: 'Remove this video?',
    },
    removeMessage: 'The copy in your journal is deleted. Your photo library is not changed.',
    removeFailed: 'Could not remove it. Please try again.',
};
