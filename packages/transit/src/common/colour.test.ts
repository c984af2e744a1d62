import fc from 'fast-check';

import { getContrastRatio, getTextColour } from '..';

it('puts deep green, not white, on amber', () => {
  expect(getTextColour('#F4AF00')).toBe('#04403A');
});

it('reaches a contrast ratio of 4.5 on any line colour', () => {
  const property = fc.property(fc.nat(0xffffff), (value) => {
    const colour = `#${value.toString(16).padStart(6, '0')}`;
    expect(getContrastRatio(getTextColour(colour), colour)).toBeGreaterThanOrEqual(4.5);
  });

  fc.assert(property, { seed: 1, numRuns: 1000 });
});
