import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Réglages',
  language: 'Langue',
  leadTime: 'Délai d’alerte',
  leadTimeHint: 'Avant l’arrivée de la navette. Vaut pour vos prochaines alertes.',
  clearFavourites: {
    title: 'Effacer les favoris',
    subtitle: '{{favouriteCount}} en favori',
    none: 'Aucune ligne en favori',
    question: 'Effacer vos favoris\u00a0?',
    consequence: 'Vos lignes favorites retrouveront leur place parmi les autres.',
    done: 'Favoris effacés',
  },
  signOut: {
    title: 'Se déconnecter',
    subtitle: 'Accréditation finissant par {{ending}}',
    question: 'Vous déconnecter\u00a0?',
    consequence:
      'Vos alertes s’arrêtent. Vos favoris, vos réglages et les horaires enregistrés sont effacés de ce téléphone.',
  },
  privacy: 'Confidentialité',
  about: 'Tukki signifie « voyager » en wolof. Tous les horaires sont à l’heure de Dakar.',
};
