import type { Locale } from '../records';

export const ACCREDITATION_NUMBER_PATTERN = /^[A-Z0-9]{6,12}$/;

/** Removes white space and upper-cases; the result may still fail `isAccreditationNumber`. */
export function normalizeAccreditationNumber(input: string): string {
  return input.replace(/\s/g, '').toUpperCase();
}

export function isAccreditationNumber(value: string): boolean {
  return ACCREDITATION_NUMBER_PATTERN.test(value);
}

/** Returns lower-case words without accents, ligatures or punctuation, separated by one space. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/œ/g, 'oe')
    .replace(/æ/g, 'ae')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

export function getLocalizedName(
  record: { name_fr: string; name_en: string },
  locale: Locale,
): string {
  return record[`name_${locale}`];
}
