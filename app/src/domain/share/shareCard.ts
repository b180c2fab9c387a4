import { parseCoordinates } from '../coordinates';

export const SHARE_CARD_SIZE = { width: 1080, height: 1350 };
/** The same for every card, so that the file name reveals nothing. */
export const SHARE_CARD_FILE_NAME = 'fernmark-card.png';

const DECIMAL_PAIR = /\d[.,]\d{3,}\D{1,6}\d+[.,]\d{3,}/;
const DEGREE_PAIR = /\d°.{0,20}\d°/;

/** Some apps name a dropped pin after its coordinates. Such a name must not title a card. */
export function containsCoordinates(name: string): boolean {
    return (
        DECIMAL_PAIR.test(name) ||
        DEGREE_PAIR.test(name) ||
        !('errorCode' in parseCoordinates(name))
    );
}
