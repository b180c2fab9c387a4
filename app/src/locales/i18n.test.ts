import { de } from './de';
import { en } from './en';
import { fr } from './fr';
import { createI18n } from './i18n';
import { it as italian } from './it';

/** Maps each key path to the sorted names of its placeholders. A singular may omit `count`. */
function listPlaceholders(messages: object, prefix = ''): [string, string[]][] {
    return Object.entries(messages).flatMap(([key, value]): [string, string[]][] => {
        if (typeof value !== 'string') {
            return listPlaceholders(value, `${prefix}${key}.`);
        }
        const names = [...value.matchAll(/{{(\w+)/g)].map((match) => match[1]);
        const requiredNames = names.filter((name) => name !== 'count' || !key.endsWith('_one'));
        return [[prefix + key, [...new Set(requiredNames)].sort()]];
    });
}

it.each([
    ['fr', fr],
    ['de', de],
    ['it', italian],
])('%s has the keys and placeholders of English', (_language, messages) => {
    expect(Object.fromEntries(listPlaceholders(messages))).toEqual(
        Object.fromEntries(listPlaceholders(en)),
    );
});

it.each([
    ['fr', 'a breaking space beside punctuation', fr, / [?!:;»]|« /],
    ['de', 'an ellipsis without a no-break space', de, /[^\u00a0]…/],
    ['it', 'English quotation marks', italian, /[“”]/],
])('%s does not contain %s', (_language, _description, messages, pattern) => {
    expect(JSON.stringify(messages)).not.toMatch(pattern);
});

it('uses the French singular for zero', () => {
    expect(createI18n('fr').t('common.photoCount', { count: 0 })).toMatch(/^0\sphoto$/);
});

it('has an Italian plural for one million', () => {
    expect(createI18n('it').t('common.visitCount', { count: 1_000_000 })).toMatch(
        /^1\.000\.000\svisite$/,
    );
});
