import { isAccreditationNumber, normalizeAccreditationNumber, normalizeSearchText } from '..';

it('normalises a spaced, lower-case accreditation number', () => {
  expect(normalizeAccreditationNumber(' ab12 cd34\u00a0')).toBe('AB12CD34');
});

it.each([
  ['AB12CD', true],
  ['AB12CD34EF56', true],
  ['AB12C', false],
  ['AB12CD34EF567', false],
  ['AB12-CD34', false],
])('validates the format of %s as %s', (value, expected) => {
  expect(isAccreditationNumber(value)).toBe(expected);
});

it.each([
  ['l’Amitié', 'l amitie'],
  ["l'amitie", 'l amitie'],
  ['Tour de l’Œuf', 'tour de l oeuf'],
])('normalises search text %s to "%s"', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});
