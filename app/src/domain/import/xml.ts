import { DOMParser } from '@xmldom/xmldom';

import { TransferError } from '../transferError';
import { assertPointCount } from './limits';

const POINT_START_TAG = /<(?:\w+:)?(?:wpt|Placemark)[\s/>]/g;

const LITERAL_SECTION = /(<!--[\s\S]*?(?:-->|$)|<!\[CDATA\[[\s\S]*?(?:\]\]>|$))/;
const PATH_ELEMENT = /<(?:trkseg|rte)>[\s\S]*?(?:<\/(?:trkseg|rte)\s*>|$)/;
const UNUSED_TEXT_ELEMENT = /<(?:ele|sym|styleUrl)>[^<]*<\/(?:ele|sym|styleUrl)>\s*/;
// Comments and CDATA sections are matched first and kept, so that markup inside them stays text.
const UNUSED_MARKUP = new RegExp(
    [LITERAL_SECTION, PATH_ELEMENT, UNUSED_TEXT_ELEMENT].map(({ source }) => source).join('|'),
    'g',
);

/**
 * Returns the root element of a GPX or KML document. Tracks, routes and other unused elements make
 * up most of a typical file, and are dropped before the tree is built. xmldom resolves neither
 * external nor user-defined entities.
 */
export function parseXml(text: string): Element {
    assertPointCount(text.match(POINT_START_TAG)?.length ?? 0);
    const parser = new DOMParser({
        // xmldom recovers from malformed markup by guessing, and reports truncation as a warning.
        errorHandler: (level: string, message: string) => {
            throw new TransferError('malformedFile', `XML ${level}: ${message}`);
        },
    });
    const root = parser.parseFromString(
        text.replace(UNUSED_MARKUP, '$1'),
        'text/xml',
    ).documentElement;
    if (!root) {
        throw new TransferError('malformedFile', 'The XML document has no root element');
    }
    return root;
}

/** Returns the trimmed text of the first child element named `localName`, or an empty string. */
export function getChildText(parent: Element, localName: string): string {
    for (let child = parent.firstChild; child; child = child.nextSibling) {
        if ((child as Element).localName === localName) {
            return child.textContent?.trim() ?? '';
        }
    }
    return '';
}

function collectDescendants(parent: Node, localName: string, matches: Element[]): Element[] {
    for (let child = parent.firstChild; child; child = child.nextSibling) {
        if ((child as Element).localName === localName) {
            matches.push(child as Element);
        } else if (child.firstChild) {
            collectDescendants(child, localName, matches);
        }
    }
    return matches;
}

/**
 * Returns the descendants named `localName`, in any namespace. xmldom's `getElementsByTagNameNS`
 * builds a live list, which is too slow to call once per placemark.
 */
export function findDescendants(parent: Element, localName: string): Element[] {
    return collectDescendants(parent, localName, []);
}
