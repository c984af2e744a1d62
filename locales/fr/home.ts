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
  shortcuts: {
    Lines: 'Lignes',
    AirportShuttle: 'Aéroport',
    Faq: 'FAQ',
  },
};
