import { buildPhotos, offsetPosition, ORIGIN } from '../../../dev/testing/photoLibraries';
import { findCandidates, selectSuggestionSections, type SuggestionCandidate } from './suggestions';

const REMOTE = offsetPosition(ORIGIN, 20_000);

function getNames(candidates: SuggestionCandidate[]) {
    return candidates.map(({ assetIds }) => assetIds[0].split('-')[0]);
}

describe('findCandidates', () => {
    it('lists the distinct dates of a candidate in ascending order', () => {
        const [candidate] = findCandidates(buildPhotos('lake', ORIGIN, 5, 2).reverse());
        expect(candidate.localDates).toEqual(['2020-07-01', '2020-07-02']);
    });

    it('ranks more photos first', () => {
        const photos = [...buildPhotos('few', ORIGIN, 2), ...buildPhotos('many', REMOTE, 9)];
        expect(getNames(findCandidates(photos))).toEqual(['many', 'few']);
    });

    it('ranks one intensive day above single photos on many days', () => {
        const photos = [
            ...buildPhotos('shop', ORIGIN, 15, 15),
            ...buildPhotos('summit', REMOTE, 8),
        ];
        expect(getNames(findCandidates(photos))).toEqual(['summit', 'shop']);
    });

    it('ranks a remote outing above a larger one near a frequent location', () => {
        const photos = [
            ...buildPhotos('home', ORIGIN, 200, 20),
            ...buildPhotos('playground', offsetPosition(ORIGIN, 600), 12),
            ...buildPhotos('summit', REMOTE, 8),
        ];
        expect(getNames(findCandidates(photos))).toEqual(['home', 'summit', 'playground']);
    });
});

describe('selectSuggestionSections', () => {
    const lakePhotos = buildPhotos('lake', ORIGIN, 5);
    const lake = findCandidates(lakePhotos);

    it('treats a location as frequent from 20 photo days', () => {
        const candidates = findCandidates([
            ...buildPhotos('home', ORIGIN, 20, 20),
            ...buildPhotos('crag', REMOTE, 40, 19),
        ]);
        const { outings, frequentLocations } = selectSuggestionSections(candidates, [], []);
        expect([getNames(outings), getNames(frequentLocations)]).toEqual([['crag'], ['home']]);
    });

    it.each([
        [149, []],
        [151, ['lake']],
    ])('with a spot %d m away lists %j', (distanceM, expectedNames) => {
        const { outings } = selectSuggestionSections(lake, [offsetPosition(ORIGIN, distanceM)], []);
        expect(getNames(outings)).toEqual(expectedNames);
    });

    it('hides new photos at the position of a reviewed suggestion', () => {
        const candidates = findCandidates(buildPhotos('new', offsetPosition(ORIGIN, 100), 30));
        expect(selectSuggestionSections(candidates, [], lake).outings).toEqual([]);
    });

    it('hides the photos of a reviewed suggestion at another position', () => {
        const candidates = findCandidates(buildPhotos('lake', REMOTE, 6));
        expect(selectSuggestionSections(candidates, [], lake).outings).toEqual([]);
    });

    it('lists a neighboring location that shares a minority of reviewed photos', () => {
        const neighbor = offsetPosition(ORIGIN, 250);
        const candidates = findCandidates([
            ...buildPhotos('falls', neighbor, 9),
            ...buildPhotos('lake', neighbor, 1),
        ]);
        expect(getNames(selectSuggestionSections(candidates, [], lake).outings)).toEqual(['falls']);
    });
});
