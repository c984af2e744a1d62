export const settings = {
  title: 'Settings',
  language: 'Language',
  leadTime: 'Alert lead time',
  leadTimeHint: 'How long before the shuttle arrives. Applies to your next alerts.',
  clearFavourites: {
    title: 'Clear favourites',
    subtitle: '{{favouriteCount}} starred',
    none: 'No starred line',
    question: 'Clear your favourites?',
    consequence: 'Your starred lines go back among the other lines on Home.',
    done: 'Favourites cleared',
  },
  signOut: {
    title: 'Sign out',
    subtitle: 'Accreditation ending in {{ending}}',
    question: 'Sign out of Tukki?',
    consequence:
      'Your alerts stop, and your favourites, settings and saved timetable are erased from this phone.',
  },
  privacy: 'Privacy',
  about: 'Tukki means “to travel” in Wolof. All times are Dakar time.',
};
