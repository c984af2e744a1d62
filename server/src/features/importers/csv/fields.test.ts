import { describe, expect, it } from 'vitest';

import { createDateField, createDeadlineField, serviceTimeField } from './dateTimeFields';
import {
  accreditationNumberField,
  booleanField,
  colourField,
  latitudeField,
  nameField,
} from './fields';

describe('times', () => {
  it.each(['7:00', '07:00', '7h00', '7h', '7 h 00', '07:00:00', '7:00 AM', '7:00:00\u202fa.m.'])(
    'reads %s as 07:00',
    (text) => expect(serviceTimeField.parse(text)).toBe(25_200),
  );

  it.each([
    ['7:00 PM', 68_400],
    ['12:00 AM', 0],
    ['12:00 PM', 43_200],
    ['25:00', 90_000],
  ])('reads %s as %i seconds', (text, expectedSeconds) => {
    expect(serviceTimeField.parse(text)).toBe(expectedSeconds);
  });

  it.each(['7', '7.30', '7:60', '13:00 PM', '48:00'])('refuses %s', (text) => {
    expect(() => serviceTimeField.parse(text)).toThrow('is not a time');
  });
});

describe('dates', () => {
  it.each([
    ['03/11/2026', 'dmy', '2026-11-03'],
    ['03/11/2026', 'mdy', '2026-03-11'],
    ['3/11/26', 'dmy', '2026-11-03'],
    ['2026-11-03', 'mdy', '2026-11-03'],
    ['25/11/2026', undefined, '2026-11-25'],
    ['11/11/2026', undefined, '2026-11-11'],
    ['2026-11-03 00:00:00', undefined, '2026-11-03'],
  ] as const)('reads %s in order %s as %s', (text, dateOrder, expectedDate) => {
    expect(createDateField(dateOrder).parse(text)).toBe(expectedDate);
  });

  it('refuses an ambiguous date with the hint', () => {
    expect(() => createDateField(undefined).parse('03/11/2026')).toThrow(
      'pass --date-order dmy for 2026-11-03 or --date-order mdy for 2026-03-11',
    );
  });

  it("refuses a spreadsheet's day number with the fix", () => {
    expect(() => createDateField('dmy').parse('46329')).toThrow('Format the column as YYYY-MM-DD');
  });

  it.each(['2026-02-30', '11/25/2026', '0000-01-01'])('refuses %s in dmy order', (text) => {
    expect(() => createDateField('dmy').parse(text)).toThrow('is not a date');
  });
});

it.each([
  ['2026-11-03T14:00:00Z', '2026-11-03T14:00:00.000Z'],
  ['2026-11-03T14:00+01:00', '2026-11-03T13:00:00.000Z'],
  ['2026-11-03T14:00:00+0100', '2026-11-03T13:00:00.000Z'],
  ['2026-11-03 14:00:00+00', '2026-11-03T14:00:00.000Z'],
  ['2026-11-03T14:00', '2026-11-03T14:00:00.000Z'],
  ['03/11/2026 14h00', '2026-11-03T14:00:00.000Z'],
  ['2026-11-03', '2026-11-04T00:00:00.000Z'],
])('reads the deadline %s as %s', (text, expectedDateTime) => {
  expect(createDeadlineField('dmy').parse(text).toISOString()).toBe(expectedDateTime);
});

it.each(['oui', 'yes', 'TRUE', 'VRAI', '1'])('reads %s as true', (text) => {
  expect(booleanField.parse(text)).toBe(true);
});

it.each(['non', 'no', 'FALSE', 'FAUX', '0'])('reads %s as false', (text) => {
  expect(booleanField.parse(text)).toBe(false);
});

it.each(['#0E6B5A', '0e6b5a'])('reads the colour %s', (text) => {
  expect(colourField.parse(text)).toBe('#0E6B5A');
});

it.each(['ab12cd34', 'AB12 CD34', "'AB12CD34"])('reads the accreditation number %s', (text) => {
  expect(accreditationNumberField.parse(text)).toBe('AB12CD34');
});

it.each(['-17.2', '-17,2', '−17.2', '-1.72E+01'])('reads %s as -17.2', (text) => {
  expect(latitudeField.parse(text)).toBe(-17.2);
});

it('joins the lines of a wrapped name', () => {
  expect(nameField.parse('Village \nMain Gate')).toBe('Village Main Gate');
});

it.each(['', '0x10', '14.7.1'])('does not read "%s" as a number', (text) => {
  expect(latitudeField.safeParse(text).success).toBe(false);
});
