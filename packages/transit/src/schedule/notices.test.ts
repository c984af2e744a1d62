import { getLineNotices, getValidNotices } from '..';

const notice = { text_fr: '', text_en: '', validUntil: '2026-11-03T14:00:00Z' };
const notices = [
  { ...notice, id: 'network', lineIds: [] },
  { ...notice, id: 'detour', lineIds: ['L3'], validUntil: '2026-11-03T12:00:00Z' },
];

it('drops a notice once its validity ends', () => {
  const valid = getValidNotices(notices, Date.parse('2026-11-03T12:00:00Z'));

  expect(valid.map(({ id }) => id)).toEqual(['network']);
});

it('selects the notices that name one of the lines', () => {
  expect(getLineNotices(notices, ['L1', 'L3']).map(({ id }) => id)).toEqual(['detour']);
});
