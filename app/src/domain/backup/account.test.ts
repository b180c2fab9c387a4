import { emailSchema, extractCodeDigits } from './account';

describe('emailSchema', () => {
    it.each([
        ['  Hiker@Example.COM\n', 'hiker@example.com'],
        ["o'neil+alps@mail.example.org", "o'neil+alps@mail.example.org"],
        ['hiker@zürich.example', 'hiker@zürich.example'],
    ])('accepts %j', (text, expected) => {
        expect(emailSchema.parse(text)).toBe(expected);
    });

    it.each(['', 'hiker', 'hiker@', 'two words@example.com'])('refuses %j', (text) => {
        expect(emailSchema.safeParse(text).success).toBe(false);
    });
});

describe('extractCodeDigits', () => {
    it.each(['048271', '048 271', 'Your code is 048271. Enter it within 10 minutes.'])(
        'reads %j',
        (text) => {
            expect(extractCodeDigits(text)).toBe('048271');
        },
    );
});
