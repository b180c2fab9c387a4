import { parseRatingColumn } from './csvRatings';

test.each([
    '4',
    '4.0',
    '3,5',
    '4/5',
    '8 / 10',
    '4 out of 5',
    '4 Sterne',
    '4 étoiles',
    '4★',
    '★★★★☆',
    '⭐️⭐️⭐️⭐️',
    '****',
])('reads %s as four stars', (cell) => {
    expect(parseRatingColumn([cell])).toEqual([4]);
});

test.each(['', 'great', '-1', '6/5', '0/0', '5.10a', '4+'])('reads no rating from %j', (cell) => {
    expect(parseRatingColumn([cell])).toEqual([null]);
});

test('reads no bare number from a column whose scale exceeds five', () => {
    expect(parseRatingColumn(['4', '9', '6/10'])).toEqual([null, null, 3]);
});
