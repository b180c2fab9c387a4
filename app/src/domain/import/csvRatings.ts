import { MAX_RATING } from '../validation';
import { parseDecimal } from './position';

/** `4`, `4,5`, `8/10`, `4 out of 5`, `4 stars` or `4★`, in each language of the app. */
const NUMERIC_RATING =
    /^(\d+(?:[.,]\d+)?)(?:\s?(?:\/|(?:out )?of|sur|von|su)\s?([1-9]\d*))?(?:\s?(?:[★⭐*]\ufe0f?|stars?|[ée]toiles?|sterne?|stell[ae]))?$/i;
const STAR_RATING = /^(?:[★⭐*]\ufe0f?)*☆*$/;
const FILLED_STAR = /[★⭐*]/g;

interface Score {
    value: number;
    /** The top of the scale, if the cell states it. */
    maximum: number | null;
}

function parseScore(cell: string): Score | null {
    const match = NUMERIC_RATING.exec(cell);
    if (match) {
        return { value: parseDecimal(match[1]), maximum: match[2] ? Number(match[2]) : null };
    }
    return cell !== '' && STAR_RATING.test(cell)
        ? { value: cell.match(FILLED_STAR)?.length ?? 0, maximum: null }
        : null;
}

/**
 * Returns each cell as a whole number of stars, or `null` for one that is empty or unreadable. A
 * bare number is out of five, unless a larger one shows that the column has an unknown scale.
 */
export function parseRatingColumn(cells: string[]): (number | null)[] {
    const scores = cells.map(parseScore);
    const hasUnknownScale = scores.some(
        (score) => score?.maximum === null && score.value > MAX_RATING,
    );
    return scores.map((score) => {
        const maximum = score?.maximum ?? (hasUnknownScale ? null : MAX_RATING);
        if (!score || maximum === null || score.value > maximum) {
            return null;
        }
        return Math.round((score.value * MAX_RATING) / maximum);
    });
}
