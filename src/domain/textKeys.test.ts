import { createNameKey, createSearchKey } from './textKeys';

it.each([
  ['École', 'ecole'],
  ['E\u0301cole', 'ecole'],
  ['Łódź', 'lodz'],
  ['STRAẞE Søren Œuvre', 'strasse soren oeuvre'],
  ['İzmir ılık', 'izmir ilik'],
  ['ΟΔΟΣ', 'οδοσ'],
  ['O’Brien', "o'brien"],
  ['  Harbor \n Studio ', 'harbor studio'],
  ['50%_off 施工', '50%_off 施工'],
])('folds %j to the search key %j', (text, expectedKey) => {
  expect(createSearchKey(text)).toBe(expectedKey);
});

it('trims a name key and ignores case and Unicode form, but keeps accents', () => {
  expect(createNameKey(' RE\u0301SUMÉ ')).toBe('résumé');
});
