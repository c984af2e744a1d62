import type { notices as english } from '../en/notices';

export const notices: typeof english = {
  title: 'Infos trafic',
  untilTime: 'Jusqu’à {{time}}',
  untilDate: 'Jusqu’au {{date}} à {{time}}',
  midnight: 'minuit',
  emptyTitle: 'Rien à signaler',
  emptyMessage: 'Les déviations et les retards s’afficheront ici.',
};
