export const home = {
  title: 'Your shuttles',
  nearestStop: 'Nearest stop',
  favourites: 'Favourites',
  otherLines: 'Other lines',
  allLines: 'All lines',
  hintTitle: 'Star a line',
  hintMessage: 'Its next shuttle will show here, with when to leave.',
  leaveFor: '{{advice}} for the {{time}}',
  then: 'then {{times}}',
  shortcuts: {
    Lines: 'Lines',
    AirportShuttle: 'Airport',
    Faq: 'FAQ',
  },
};
