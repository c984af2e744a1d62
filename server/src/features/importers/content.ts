import { indexById, normalizeSearchText } from '@tukki/transit';
import { z } from 'zod';

import { createDeadlineField } from './csv/dateTimeFields';
import { allowAbsent, createField, createListField, createTextField, idField } from './csv/fields';
import { readInputFile } from './csv/inputFile';
import { parseCsv } from './csv/parseCsv';
import type { ImportContext } from './runImport';
import { addSortIndexes, describeChanges, insertRows, selectContentHashes } from './tableWriter';
import { FAQ_CATEGORIES } from '../feed/schemas';

const shortTextField = createTextField(1000);
const answerField = createTextField(10_000);
const categoryField = createField(
  (text) =>
    FAQ_CATEGORIES.find((category) => normalizeSearchText(category) === normalizeSearchText(text)),
  `is not one of ${FAQ_CATEGORIES.join(', ')}`,
);

const faqSchema = z.object({
  id: idField,
  category: categoryField,
  question_fr: shortTextField,
  question_en: shortTextField,
  answer_fr: answerField,
  answer_en: answerField,
});

export async function importFaq(path: string, context: ImportContext): Promise<string[]> {
  const { database, errors } = context;
  const { rows } = parseCsv(await readInputFile(path), faqSchema, context);
  errors.checkUnique(rows, 'id', ({ id }) => id);
  errors.throwIfAny();
  if (rows.length === 0) errors.throwWith(`${path}: has no entries, so it would erase the FAQ`);

  const previousHashes = await selectContentHashes(database, 'faq_entries');
  await database.deleteFrom('faq_entries').execute();
  await insertRows(database, 'faq_entries', addSortIndexes(rows));
  const hashes = await selectContentHashes(database, 'faq_entries');
  return [`FAQ entries: ${describeChanges(previousHashes, hashes)}`];
}

export async function importNotices(path: string, context: ImportContext): Promise<string[]> {
  const { database, errors } = context;
  const linesById = indexById(await database.selectFrom('lines').select('id').execute());
  const lineIdField = idField.refine((id) => linesById.has(id), 'is not the id of a line');
  const schema = z.object({
    id: idField,
    text_fr: shortTextField,
    text_en: shortTextField,
    valid_until: createDeadlineField(context.dateOrder),
    line_ids: allowAbsent(createListField(lineIdField)),
  });
  const { rows } = parseCsv(await readInputFile(path), schema, context);
  errors.checkUnique(rows, 'id', ({ id }) => id);
  errors.throwIfAny();

  const previousHashes = await selectContentHashes(database, 'notices');
  await database.deleteFrom('notices').execute();
  const notices = rows.map((row) => ({ ...row, line_ids: row.line_ids ?? [] }));
  await insertRows(database, 'notices', addSortIndexes(notices));
  const hashes = await selectContentHashes(database, 'notices');
  return [
    `Notices: ${describeChanges(previousHashes, hashes)}`,
    ...rows
      .filter((row) => row.valid_until.getTime() <= context.nowMs)
      .map(({ id }) => `Already expired, so not shown: ${id}`),
  ];
}
