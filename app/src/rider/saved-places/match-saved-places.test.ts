import { expect, test } from 'vitest';
import { prependSavedMatches } from './match-saved-places.ts';

const lodge = { label: 'Nita Lake Lodge', lat: 50.096, lng: -122.997 };
const inn = { label: 'Village Inn', lat: 50.114, lng: -122.956 };
const savedPlaces = [{ id: '1', name: 'Mon hôtel', place: lodge }];
const matches = { places: [inn, lodge], onlyOutsideArea: false };

test('a saved place that matches by name comes first, and only once', () => {
  const { places } = prependSavedMatches(matches, savedPlaces, 'HOT');
  expect(places).toMatchObject([{ ...lodge, area: 'Mon hôtel' }, inn]);
});

test.each(['', 'village'])('the query %j leaves the matches unchanged', (query) => {
  expect(prependSavedMatches(matches, savedPlaces, query)).toBe(matches);
});
