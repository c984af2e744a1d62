import { isAccreditationNumber, normalizeAccreditationNumber } from '@tukki/transit';
import { z } from 'zod';

import { MAX_ID_LENGTH } from '../../../http/fieldSchemas';

/** A cell's schema. Its input is the trimmed text; its messages follow `<column> "<value>"`. */
export type Field<T> = z.ZodType<T, string>;

/** Under the API's limit by the suffix that a GTFS direction id adds to its route id. */
const MAX_IMPORTED_ID_LENGTH = MAX_ID_LENGTH - 10;
const MAX_NAME_LENGTH = 200;
const LIST_SEPARATOR = '|';
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

/** Builds a field from a parser that returns undefined for invalid text. */
export function createField<T>(parse: (text: string) => T | undefined, reason: string): Field<T> {
  return z.string().transform((text, context) => {
    const value = parse(text);
    if (value !== undefined) return value;
    context.addIssue(text === '' ? 'is empty' : reason);
    return z.NEVER;
  });
}

/** The column must exist, but its cells may be empty. */
export function allowEmpty<T>(field: Field<T>): Field<T | undefined> {
  return z
    .string()
    .transform((text) => text || undefined)
    .pipe(field.optional());
}

/** The column may be absent, and its cells may be empty. */
export function allowAbsent<T>(field: Field<T>): z.ZodOptional<Field<T | undefined>> {
  return allowEmpty(field).optional();
}

export function createTextField(maxLength: number): Field<string> {
  return z.string().min(1, 'is empty').max(maxLength, `is longer than ${maxLength} characters`);
}

export function createListField<T>(itemField: Field<T>): Field<T[]> {
  return z
    .string()
    .transform((text) => text.split(LIST_SEPARATOR).map((item) => item.trim()))
    .pipe(z.array(itemField));
}

/** Accepts a decimal point or comma. */
export function createNumberField(min: number, max: number): Field<number> {
  return createField((text) => {
    const decimalText = text.replace(',', '.').replace('−', '-');
    return DECIMAL_PATTERN.test(decimalText) ? Number(decimalText) : undefined;
  }, 'is not a number').refine(
    (value) => value >= min && value <= max,
    `is outside ${min}..${max}`,
  );
}

/** Text that a spreadsheet may take for a number. A leading apostrophe only marks it as text. */
const codeField = z
  .string()
  .overwrite((text) => text.replace(/^'/, ''))
  .refine(
    (text) => !SCIENTIFIC_NOTATION_PATTERN.test(text),
    'was turned into scientific notation by a spreadsheet, which lost its digits. ' +
      'Format the column as Text, enter the original values again and save.',
  );

export const idField = codeField.pipe(
  createTextField(MAX_IMPORTED_ID_LENGTH).refine(
    (id) => !/\p{Cc}/u.test(id),
    'contains a line break or a tab',
  ),
);
/** One line of text: a line break typed to wrap the cell becomes a space. */
export const nameField = z
  .string()
  .overwrite((text) => text.replace(/[\n\t ]+/g, ' '))
  .pipe(createTextField(MAX_NAME_LENGTH));
export const latitudeField = createNumberField(-90, 90);
export const longitudeField = createNumberField(-180, 180);

export const booleanField = z.stringbool({
  truthy: ['yes', 'y', 'true', 'oui', 'o', 'vrai', '1'],
  falsy: ['no', 'n', 'false', 'non', 'faux', '0'],
  error: 'is not yes or no',
});

export const colourField = codeField.pipe(
  createField(
    (text) => (/^#?[0-9a-f]{6}$/i.test(text) ? `#${text.slice(-6).toUpperCase()}` : undefined),
    'is not a colour of six hexadecimal digits, such as #0E6B5A',
  ),
);

export const accreditationNumberField = codeField.pipe(
  createField((text) => {
    const accreditationNumber = normalizeAccreditationNumber(text);
    return isAccreditationNumber(accreditationNumber) ? accreditationNumber : undefined;
  }, 'is not 6 to 12 letters and digits. If it lost leading zeros, format the column as Text.'),
);
