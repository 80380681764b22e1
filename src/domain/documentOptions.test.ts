import { getDocumentLocaleName } from './documentOptions';

it.each([
  ['fr-CA', 'French (Canada)'],
  ['es-US', 'Spanish (United States)'],
])('names %s as %s', (documentLocale, expectedName) => {
  expect(getDocumentLocaleName(documentLocale)).toBe(expectedName);
});
