export const faq = {
  title: 'FAQ',
  search: 'Search the FAQ',
  categories: {
    shuttles: 'Shuttles',
    alerts: 'Alerts',
    delays: 'Delays',
    lost_property: 'Lost property',
  },
  noMatchTitle: 'No answer found',
  noMatchMessage: 'Try another word, or ask a volunteer.',
  showAll: 'Show all questions',
  emptyTitle: 'No questions yet',
  emptyMessage: 'Until they are published, any volunteer can help.',
};
