import type { assistant as english } from '../en/assistant';

export const assistant: typeof english = {
  name: 'Jojo',
  subtitle: 'Répond d’après les horaires',
  greeting:
    'Bonjour\u00a0! Une question sur une ligne, un arrêt ou un site\u00a0? Je donne les horaires prévus, pas le direct.',
  suggestions: {
    nextDeparture: 'Prochain départ',
    lineTimetable: 'Horaires d’une ligne',
    getOff: 'Où descendre\u00a0?',
  },
  examples: {
    journey: 'Depuis {{origin}} vers {{destination}}',
    lastShuttle: 'Dernière navette de la ligne {{line}}\u00a0?',
    frequency: 'La ligne {{line}} passe souvent\u00a0?',
  },
  inputLabel: 'Écrire à Jojo',
  send: 'Envoyer',
  typing: 'Jojo écrit',
  spokenQuestion: 'Vous\u00a0: {{text}}',
  spokenAnswer: 'Jojo\u00a0: {{text}}',
  notFound: 'Je n’ai pas trouvé — consultez la liste des lignes.',
  failures: {
    offline: 'L’assistant a besoin d’une connexion',
    rate_limited: 'Que de questions\u00a0! Laissez-moi une minute.',
    refused:
      'Je ne peux pas répondre pour le moment. Tous les horaires sont dans la liste des lignes.',
    failed: 'Cela n’a pas fonctionné. Réessayez.',
  },
  offlineHint: 'La FAQ et les horaires restent disponibles hors ligne.',
  seeLine: 'Voir la ligne {{line}}',
  seeStop: 'Voir l’arrêt {{stop}}',
  seeLines: 'Voir toutes les lignes',
  openFaq: 'Ouvrir la FAQ',
  showMore: '{{total}} de plus',
};
