export const notices = {
  title: 'Service notices',
  untilTime: 'Until {{time}}',
  untilDate: 'Until {{date}} at {{time}}',
  midnight: 'midnight',
  emptyTitle: 'Nothing to report',
  emptyMessage: 'Diversions and delays will show here.',
};
