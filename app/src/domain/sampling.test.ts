import { sampleEvenly } from './sampling';

describe('sampleEvenly', () => {
    it('takes the middle item of each equal part', () => {
        expect(sampleEvenly([1, 2, 3, 4, 5, 6, 7, 8, 9], 3)).toEqual([2, 5, 8]);
    });

    it('returns all items when there are fewer than maxCount', () => {
        expect(sampleEvenly([1, 2], 5)).toEqual([1, 2]);
    });
});
