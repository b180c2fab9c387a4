/** Locates the two components of a position in typed or pasted text, without evaluating them. */

export type ComponentPair = readonly [first: string, second: string];

const DECIMAL = String.raw`[+-]?\d+(?:\.\d+)?`;
const DECIMAL_PAIR = String.raw`(${DECIMAL}),[+ ]*(${DECIMAL})(?=$|[,;&#?/(+\s])`;

/** Ordered by precedence: a link's marker comes before the center of its viewport. */
const LINK_PATTERNS = [
    String.raw`!3d(${DECIMAL})!4d(${DECIMAL})(?!.*!3d)`,
    String.raw`[?&]mlat=(${DECIMAL})&mlon=(${DECIMAL})`,
    String.raw`[?&](?:q|query|coordinate|destination|daddr|pin)=(?:loc:)?${DECIMAL_PAIR}`,
    String.raw`/(?:place|search)/${DECIMAL_PAIR}`,
    // `geo:0,0?q=...` is a text search, not a position.
    String.raw`geo: ?(?!0,0\?q=)${DECIMAL_PAIR}`,
    String.raw`(?:[?&]ll=|@)${DECIMAL_PAIR}`,
    String.raw`[?&#]lat=(${DECIMAL})&(?:lon|lng)=(${DECIMAL})`,
    String.raw`#(?:map=)?[\d.]+/(${DECIMAL})/(${DECIMAL})`,
].map((source) => new RegExp(source, 'i'));

/** Ordered by precedence. Each pattern captures both components of normalized text. */
const SPLIT_PATTERNS = [
    /^([NSEW][^NSEW]+)([NSEW][^NSEW]+)$/,
    /^([^NSEW]+[NSEW])([^NSEW]+[NSEW])$/,
    /^([^,]+),([^,]+)$/,
    /^([^°]+°[^°]*?)([+-]?[\d.]+ ?°[^°]*)$/,
    /^([+-]?[\d.]+) ([+-]?[\d.]+)$/,
    /^([+-][\d.]+)([+-][\d.]+)$/,
];

const WKT_POINT = /^POINT ([\d.+-]+) ([\d.+-]+)$/;
const LABELED_VALUE = String.raw`[":=. ]*((?:[NSEW] ?)?[\d+-][\d.°'" ]*(?:[NSEW]\b)?)`;
const LABELED_LATITUDE = new RegExp(String.raw`\b(?:LAT|BREITE)[A-Z]*${LABELED_VALUE}`);
const LABELED_LONGITUDE = new RegExp(String.raw`\b(?:LON|LNG|LÄNGE)[A-Z]*${LABELED_VALUE}`);

export function containsLink(text: string): boolean {
    return /\b(?:https?:\/\/|geo:)/i.test(text);
}

export function findLinkComponents(text: string): ComponentPair | null {
    const link = text.replace(/%2C/gi, ',').replace(/%20/g, ' ');
    return findFirstPair(LINK_PATTERNS, link);
}

/** Returns upper-case text with ASCII signs and marks, decimal points and comma separators. */
export function normalizeCoordinateText(text: string): string {
    return text
        .replace(/[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g, '')
        .replace(/[\u2010-\u2015\u2212]/g, '-')
        .replace(/[º˚]/g, '°')
        .replace(/[′’‘´`]/g, "'")
        .replace(/[″”“]|''/g, '"')
        .replace(/\d+(?:[.,]\d+)+/g, replaceDecimalCommas)
        .replace(/[;/|]/g, ',')
        .replace(/[\s()[\]{}]+/g, ' ')
        .replace(/^[ ,]+|[ ,.]+$/g, '')
        .replace(/^"(.*)"$/, '$1')
        .toUpperCase();
}

export function findTextComponents(normalizedText: string): ComponentPair | null {
    const point = WKT_POINT.exec(normalizedText);
    if (point) {
        return [point[2], point[1]];
    }

    const latitude = LABELED_LATITUDE.exec(normalizedText);
    const longitude = LABELED_LONGITUDE.exec(normalizedText);
    if (latitude && longitude) {
        return [latitude[1], longitude[1]];
    }

    return findFirstPair(SPLIT_PATTERNS, normalizedText);
}

/** Converts `46,5` and `46,5,8,25`. Commas beside a decimal point are separators and stay. */
function replaceDecimalCommas(digitRun: string): string {
    return digitRun
        .replace(/^(\d+),(\d+)$/, '$1.$2')
        .replace(/^(\d+),(\d+),(\d+),(\d+)$/, '$1.$2,$3.$4');
}

function findFirstPair(patterns: readonly RegExp[], text: string): ComponentPair | null {
    for (const pattern of patterns) {
        const match = pattern.exec(text);
        if (match) {
            return [match[1], match[2]];
        }
    }
    return null;
}
