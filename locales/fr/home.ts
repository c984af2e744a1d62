import type { home as english } from '../en/home';

export const home: typeof english = {
  title: 'Vos navettes',
  nearestStop: 'Arrêt le plus proche',
  favourites: 'Favoris',
  otherLines: 'Autres lignes',
  allLines: 'Toutes les lignes',
  hintTitle: 'Ajoutez une ligne en favori',
  hintMessage: 'Touchez son étoile pour voir ici la prochaine navette et quand partir.',
  leaveFor: '{{advice}} pour celle de {{time}}',
  then: 'puis {{times}}',
  location: {
    blocked: 'Autorisez la localisation dans les réglages pour trouver l’arrêt le plus proche',
    services_off: 'Activez la localisation du téléphone pour trouver l’arrêt le plus proche',
    approximate: 'Activez la position exacte pour trouver l’arrêt le plus proche',
  },
  shortcuts: {
    Lines: 'Lignes',
    AirportShuttle: 'Aéroport',
    Faq: 'FAQ',
  },
};
