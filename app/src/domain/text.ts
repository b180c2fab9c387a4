const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Characters that Unicode decomposition leaves unchanged, and what people type for them. */
const REPLACEMENTS: Record<string, string> = {
    ß: 'ss',
    œ: 'oe',
    æ: 'ae',
    ø: 'o',
    ł: 'l',
    đ: 'd',
    ð: 'd',
    þ: 'th',
    ı: 'i',
    '’': "'",
    '‘': "'",
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Returns `text` in lower case and without accents, for comparison and search. */
export function foldText(text: string): string {
    return text
        .toLowerCase()
        .normalize('NFD')
        .replace(COMBINING_MARKS, '')
        .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character]);
}
