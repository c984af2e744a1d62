import type { faq as english } from '../en/faq';

export const faq: typeof english = {
  title: 'Questions fréquentes',
  search: 'Rechercher un mot',
  categories: {
    shuttles: 'Navettes',
    alerts: 'Alertes',
    delays: 'Retards',
    lost_property: 'Objets perdus',
  },
  noMatchTitle: 'Aucune réponse trouvée',
  noMatchMessage: 'Essayez un autre mot ou demandez à un volontaire.',
  showAll: 'Voir toutes les questions',
  emptyTitle: 'Pas encore de questions',
  emptyMessage: 'En attendant, les volontaires sont là pour vous aider.',
};
