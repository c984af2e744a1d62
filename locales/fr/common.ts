import type { common as english } from '../en/common';

export const common: typeof english = {
  appName: 'Tukki',
  goBack: 'Revenir en arrière',
  back: 'Retour',
  close: 'Fermer',
  cancel: 'Annuler',
  retry: 'Réessayer',
  loading: 'Chargement',
  clearSearch: 'Effacer la recherche',
  openSettings: 'Ouvrir les réglages',
  errorTitle: 'Ça n’a pas marché',
  errorMessage: 'Un problème est survenu de notre côté. Vos favoris et vos alertes sont conservés.',
  actionFailed: 'Ça n’a pas marché. Réessayez.',
  offlineTitle: 'Pas de connexion',
  offlineMessage:
    'Connectez-vous une fois pour télécharger les horaires. Ils resteront disponibles hors ligne.',
  stillOffline: 'Toujours hors ligne. Vous voyez les horaires enregistrés.',
  storageFull: 'Enregistrement impossible sur ce téléphone. Libérez de l’espace.',
  lastUpdated: 'Mis à jour {{atTime}}',
  tabs: { Home: 'Accueil', Map: 'Carte', Departure: 'Départ', Assistant: 'Assistant' },
};
