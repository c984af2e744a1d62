import { describe, expect, it } from 'vitest';

import { writeInputFile, writeTimetable } from './testing/files';
import { createTestCli } from './testing/testCli';
import { startTestApp } from '../../testing/testApp';
import { useTestDatabase } from '../../testing/testDatabase';

const testDatabase = useTestDatabase();
const cli = createTestCli(testDatabase);

describe('import-faq', () => {
  const writeFaq = (row: string) =>
    writeInputFile(`id,category,question_fr,question_en,answer_fr,answer_en\n${row}`);

  it('replaces the entries', async () => {
    await cli.apply('import-faq', writeFaq('old,alerts,Quand ?,When?,Demain.,Tomorrow.'));

    await cli.apply(
      'import-faq',
      writeFaq(`bag,Lost property,Où ?,Where?,"- l'accueil\n- **ici**",Desk`),
    );

    expect((await cli.getFeed()).faqEntries).toEqual([
      {
        id: 'bag',
        category: 'lost_property',
        question_fr: 'Où ?',
        question_en: 'Where?',
        answer_fr: "- l'accueil\n- **ici**",
        answer_en: 'Desk',
      },
    ]);
  });

  it('refuses a file without entries', async () => {
    expect(await cli.getErrors('import-faq', writeFaq(''))).toEqual([
      expect.stringContaining('has no entries, so it would erase the FAQ'),
    ]);
  });

  it('refuses an unknown category', async () => {
    expect(await cli.getErrors('import-faq', writeFaq('a,food,Q,Q,A,A'))).toEqual([
      'input.csv row 2: category "food" is not one of shuttles, alerts, delays, lost_property',
    ]);
  });
});

describe('import-notices', () => {
  const writeNotices = (row: string) =>
    writeInputFile(`id,text_fr,text_en,valid_until,line_ids\n${row}`);

  it('reaches a running server within 5 s', async () => {
    await cli.apply('import-timetable', writeTimetable());
    const app = await startTestApp(testDatabase);
    const rider = await app.signIn();
    await rider.get('/feed').expect(200);

    await cli.apply('import-notices', writeNotices('N1,Travaux,Roadworks,2026-11-02 14:00,L1'));
    app.clock.advance(5000);

    expect((await rider.get('/feed')).body.notices).toEqual([
      {
        id: 'N1',
        text_fr: 'Travaux',
        text_en: 'Roadworks',
        validUntil: '2026-11-02T14:00:00.000Z',
        lineIds: ['L1'],
      },
    ]);
  });

  it('removes every notice for a file without rows', async () => {
    await cli.apply('import-notices', writeNotices('N1,Travaux,Roadworks,2026-11-03,'));

    expect(await cli.apply('import-notices', writeNotices(''))).toEqual([
      'Notices: 0 added, 0 changed, 1 removed (N1), 0 unchanged',
    ]);
  });

  it('names a notice that has already expired', async () => {
    const file = writeNotices('N1,Travaux,Roadworks,2025-11-03,');

    expect(await cli.apply('import-notices', file)).toContain('Already expired, so not shown: N1');
  });

  it('refuses an unknown line', async () => {
    const file = writeNotices('N1,Travaux,Roadworks,2026-11-03,L9');

    expect(await cli.getErrors('import-notices', file)).toEqual([
      'input.csv row 2: line_ids "L9" item 1 is not the id of a line',
    ]);
  });
});
