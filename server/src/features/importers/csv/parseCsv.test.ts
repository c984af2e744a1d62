import { describe, expect, it } from 'vitest';
import { z } from 'zod';

import { accreditationNumberField, idField, latitudeField, nameField } from './fields';
import { parseCsv } from './parseCsv';
import { ErrorCollector } from '../importErrors';

const STOP_SCHEMA = z.object({ id: idField, name_fr: nameField, lat: latitudeField });

function parseRows(content: string | Buffer, schema: z.ZodObject = STOP_SCHEMA) {
  const errors = new ErrorCollector();
  const file = { fileName: 'stops.csv', bytes: Buffer.from(content) };
  const { rows } = parseCsv(file, schema, { errors, reportProgress: () => undefined });
  errors.throwIfAny();
  return rows.map(({ location, cells, ...values }) => values);
}

it.each([
  ['commas', 'id,name_fr,lat\nS1,Arène,14.7\n'],
  ['semicolons', 'id;name_fr;lat\nS1;Arène;14.7'],
  ['tabs', 'id\tname_fr\tlat\nS1\tArène\t14.7'],
  ['decimal commas', 'id;name_fr;lat\nS1;Arène;14,7'],
  ['quoted decimal commas', 'id,name_fr,lat\nS1,Arène,"14,7"'],
  ['a byte-order mark', '\uFEFFid,name_fr,lat\nS1,Arène,14.7'],
  ['CRLF line endings', 'id,name_fr,lat\r\nS1,Arène,14.7\r\n'],
  ['CR line endings', 'id,name_fr,lat\rS1,Arène,14.7\r'],
  ['mixed line endings', 'id,name_fr,lat\r\nS1,Arène,14.7\n\r'],
  ['headers in another case', 'ID,Name_FR,LAT\nS1,Arène,14.7'],
  ['spaces in headers and cells', ' id , name fr ,lat\n S1 ,\u00a0Arène, 14.7 '],
  ['columns in another order', 'lat,id,name_fr\n14.7,S1,Arène'],
  ['extra columns', 'note,id,name_fr,lat,,\nnew,S1,Arène,14.7,,'],
  ['title rows', 'Stops, second draft\n\nid;name_fr;lat\nS1;Arène;14,7'],
  ['empty rows', '\nid,name_fr,lat\n,,\n\nS1,Arène,14.7\n , ,\n'],
  ['decomposed accents', 'id,name_fr,lat\nS1,Are\u0300ne,14.7'],
])('reads a file with %s', (_form, text) => {
  expect(parseRows(text)).toEqual([{ id: 'S1', name_fr: 'Arène', lat: 14.7 }]);
});

it('keeps delimiters, quotes and line breaks inside a quoted cell', () => {
  const rows = parseRows(
    'id,name_fr,lat\r\nS1,"Gare, ""Nord"";\r\nquai 2",14.7',
    z.object({ name_fr: z.string() }),
  );

  expect(rows[0]!.name_fr).toBe('Gare, "Nord";\nquai 2');
});

describe('errors', () => {
  it('names the file, row, column and value of every invalid cell', () => {
    expect(() => parseRows('Title\nid,name_fr,lat\n\nS1,Gare,147.3\nS2,,14')).toThrow(
      'stops.csv row 4: lat "147.3" is outside -90..90\nstops.csv row 5: name_fr "" is empty',
    );
  });

  it.each(['latin1', 'utf16le'] as const)('refuses %s text with the fix', (encoding) => {
    expect(() => parseRows(Buffer.from('id,name_fr,lat\nS1,Arène,14.7', encoding))).toThrow(
      'stops.csv: the file is not UTF-8 text. Save it as "CSV UTF-8".',
    );
  });

  it.each(['1.23E+11', '1,23E+11'])('refuses the mangled number %s with the fix', (number) => {
    const schema = z.object({ accreditation_number: accreditationNumberField });

    expect(() => parseRows(`accreditation_number\n${number}`, schema)).toThrow(
      /scientific notation.*Format the column as Text/,
    );
  });

  it('refuses an unquoted decimal comma between commas', () => {
    expect(() => parseRows('id,name_fr,lat\nS1,Gare,14,7')).toThrow(
      'row 2: has 4 cells but the header has 3',
    );
  });

  it('refuses a quote that is never closed', () => {
    expect(() => parseRows('id,lat,name_fr\nS1,14,"Gare\nS2,15,Stade')).toThrow(
      'row 2: Quoted field unterminated',
    );
  });

  it('refuses a missing column', () => {
    expect(() => parseRows('id,name_fr\nS1,Gare')).toThrow('column lat is missing');
  });

  it('refuses a repeated column', () => {
    expect(() => parseRows('id,name_fr,lat,Lat\nS1,Gare,14,15')).toThrow('lat appears 2 times');
  });

  it('refuses an empty file', () => {
    expect(() => parseRows('')).toThrow('the file is empty; expected id, name_fr, lat');
  });
});
