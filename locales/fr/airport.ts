import type { airport as english } from '../en/airport';

export const airport: typeof english = {
  title: 'Navette aéroport',
  confirmTitle: 'Confirmez votre navette aéroport',
  changedTitle: 'Votre navette aéroport a changé',
  cancelledTitle: 'Votre navette aéroport est annulée',
  cancelledMessage:
    'Elle était prévue {{date}} à {{time}}, depuis {{stop}}. Parlez-en à votre responsable d’équipe.',
  changes: {
    date: 'Départ {{current}} au lieu de {{previous}}.',
    time: 'Départ à {{current}} au lieu de {{previous}}.',
    stop: 'Nouvel arrêt\u00a0: {{current}} (avant\u00a0: {{previous}}).',
  },
  status: { unconfirmed: 'À confirmer', confirmed: 'Confirmée', past: 'Heure de départ passée' },
  pickupStop: 'Arrêt de départ',
  unknownStop: 'Arrêt absent des horaires',
  destination: 'Aéroport',
  reminderNote: 'Nous vous enverrons un rappel {{atTime}}.',
  confirmNote: 'Confirmez pour que l’équipe transport vous attende.',
  confirmedNote: 'Confirmée {{atTime}}. Bon voyage\u00a0!',
  pastNote: 'Vous l’avez manquée\u00a0? Prévenez vite votre responsable d’équipe.',
  reminderOff: 'Sans notifications, vous n’aurez pas de rappel.',
  enableReminder: 'Activer',
  confirm: 'Confirmer',
  confirming: 'Confirmation…',
  confirmationOffline: 'Non confirmée\u00a0: une connexion est nécessaire.',
  confirmationFailed: 'Non confirmée. Réessayez.',
  changedBeforeConfirmation: 'Non confirmée\u00a0: votre trajet vient de changer.',
  offlineMessage:
    'Connectez-vous une fois pour voir votre navette. Elle restera ensuite sur votre téléphone.',
  noTripTitle: 'Pas encore de navette aéroport',
  noTripMessage: 'Votre trajet s’affichera ici dès que l’équipe transport l’aura prévu.',
  seeLines: 'Voir toutes les lignes',
};
