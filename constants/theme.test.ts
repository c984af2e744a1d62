import { getContrastRatio } from '@tukki/transit';

import { DARK_COLOURS, LIGHT_COLOURS, type ColourName } from './theme';

const SURFACES: ColourName[] = ['background', 'surface', 'surfaceMuted', 'primaryTint'];

const BACKGROUNDS_BY_TEXT: [ColourName, ColourName[]][] = [
  ['text', SURFACES],
  ['textSecondary', [...SURFACES, 'liveTint']],
  ['primary', SURFACES],
  ['live', ['surface', 'surfaceMuted', 'liveTint']],
  ['warning', ['surface', 'surfaceMuted', 'warningTint']],
  ['danger', ['surface', 'dangerTint']],
  ['onPrimary', ['primary']],
  ['onAccent', ['accent']],
  ['onHeroSecondary', ['hero']],
  ['onHeroLive', ['hero']],
  ['onHeroDanger', ['hero']],
  ['accent', ['hero']],
];

it.each([
  ['light', LIGHT_COLOURS],
  ['dark', DARK_COLOURS],
])('every text colour of the %s theme has a contrast ratio of 4.5', (_, colours) => {
  const failures = BACKGROUNDS_BY_TEXT.flatMap(([text, backgrounds]) =>
    backgrounds
      .filter((background) => getContrastRatio(colours[text], colours[background]) < 4.5)
      .map((background) => `${text} on ${background}`),
  );

  expect(failures).toEqual([]);
});
