export const notices = {
  title: 'Service notices',
  untilTime: 'Until {{time}}',
  untilDate: 'Until {{date}}, {{time}}',
  emptyTitle: 'Nothing to report',
  emptyMessage: 'Diversions and delays will show here.',
};
