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
  location: {
    blocked: 'Allow location in your phone’s settings to find your nearest stop',
    services_off: 'Switch on your phone’s location to find your nearest stop',
    approximate: 'Turn on precise location to find your nearest stop',
  },
  shortcuts: {
    Lines: 'Lines',
    AirportShuttle: 'Airport',
    Faq: 'FAQ',
  },
};
