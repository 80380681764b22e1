import { createFileName } from './fileName';

it.each([
  ['Q-2027-0001', 'Q-2027-0001.pdf'],
  ['2026/001', '2026-001.pdf'],
  ['A [1]|#2%', 'A--1---2-.pdf'],
  ['../7', '-.-7.pdf'],
  ['Nº🏠1', 'N--1.pdf'],
])('names the file of %s as %s', (baseName, expectedFileName) => {
  expect(createFileName(baseName, 'pdf')).toBe(expectedFileName);
});

it('truncates a base name to 120 characters', () => {
  expect(createFileName('7'.repeat(121), 'pdf')).toBe(`${'7'.repeat(120)}.pdf`);
});
