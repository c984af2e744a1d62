import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  tagline: 'Toutes les navettes des Jeux,\npile au bon moment.',
  chooseLanguage: 'Choisissez votre langue',
  continue: 'Continuer',
  numberLabel: 'Numéro d’accréditation',
  numberHint: 'Il figure sur votre badge. Ni nom, ni mot de passe.',
  validate: 'Valider',
  privacy: 'Votre position reste sur votre téléphone.',
  sessionExpired: 'Votre session a pris fin. Reconnectez-vous\u00a0: vos favoris sont conservés.',
  errors: {
    format: 'Saisissez 6 à 12 lettres et chiffres.',
    unknown_number: 'Nous ne reconnaissons pas ce numéro. Vérifiez-le sur votre badge.',
    offline: 'Un accès à Internet est nécessaire pour la première connexion',
    rate_limited: 'Trop de tentatives. Réessayez dans {{minutes}} min.',
    failed: 'Ça n’a pas marché. Réessayez.',
  },
};
