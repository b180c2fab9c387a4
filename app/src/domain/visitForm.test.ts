import { createVisitFormSchema, predictVisitEffect } from './visitForm';

describe('createVisitFormSchema', () => {
    const schema = createVisitFormSchema(() => 1000);

    test('accepts the current instant', () => {
        expect(schema.safeParse({ visitedAt: 1000, note: '', media: [] }).success).toBe(true);
    });

    test('refuses a future instant', () => {
        const { error } = schema.safeParse({ visitedAt: 1001, note: '', media: [] });
        expect(error?.issues).toMatchObject([{ path: ['visitedAt'], message: 'visitInFuture' }]);
    });
});

describe('predictVisitEffect', () => {
    const TODAY = '2026-10-17';

    test('the first visit starts a streak', () => {
        expect(predictVisitEffect([], TODAY, TODAY).kind).toBe('startsStreak');
    });

    test('a visit after a gap week starts a new streak', () => {
        expect(predictVisitEffect(['2026-09-26', '2026-10-03'], TODAY, TODAY).kind).toBe(
            'startsStreak',
        );
    });

    test('the first visit of the week extends a running streak', () => {
        expect(predictVisitEffect(['2026-10-03', '2026-10-10'], TODAY, TODAY)).toEqual({
            kind: 'extendsStreak',
            weekCount: 3,
        });
    });

    test('a backdated visit in a gap week joins both runs', () => {
        expect(predictVisitEffect(['2026-10-03', TODAY], '2026-10-10', TODAY)).toEqual({
            kind: 'extendsStreak',
            weekCount: 3,
        });
    });

    test('a backdated visit beside an ended streak only adds a day', () => {
        expect(predictVisitEffect(['2026-06-06'], '2026-06-13', TODAY).kind).toBe('addsDay');
    });

    test('a second visit on one day adds no day', () => {
        expect(predictVisitEffect([TODAY], TODAY, TODAY).kind).toBe('repeatsDay');
    });
});
