import type { privacy as english } from '../en/privacy';

export const privacy: typeof english = {
  sections: [
    {
      title: 'Votre position',
      body: 'Votre téléphone trouve seul l’arrêt le plus proche. Votre position n’est jamais enregistrée ni envoyée à notre serveur.',
    },
    {
      title: 'Sur votre téléphone',
      body: 'Votre numéro d’accréditation, vos favoris, vos réglages, vos recherches récentes et les horaires. La déconnexion les efface. Votre discussion avec Jojo disparaît au redémarrage de l’application.',
    },
    {
      title: 'Votre connexion',
      body: 'Notre serveur ne connaît aucun nom. Il garde votre numéro d’accréditation sous forme codée jusqu’à la fin des Jeux, et votre session, codée elle aussi, jusqu’à votre déconnexion ou son expiration, en général après 30 jours.',
    },
    {
      title: 'Vos alertes',
      body: 'Pendant le suivi d’une navette, notre serveur garde sa ligne et son trajet, votre arrêt, votre délai d’alerte, votre langue, votre type de téléphone et les codes nécessaires pour le prévenir. Tout est supprimé à la fin du suivi. Apple ou Google achemine les notifications.',
    },
    {
      title: 'Votre navette aéroport',
      body: 'Notre serveur garde sa date, son heure, son arrêt et le moment de votre confirmation jusqu’à la fin des Jeux. L’équipe transport y a accès.',
    },
    {
      title: 'Vos questions',
      body: 'Les questions posées à Jojo ne sont jamais conservées. Contre les abus, notre serveur compte les connexions échouées par réseau, et les requêtes par accréditation, sous forme codée, pendant moins de deux heures.',
    },
    {
      title: 'Sans publicité',
      body: 'Tukki n’affiche aucune publicité et ne garde aucun historique de votre utilisation. La carte vient de Google Maps, qui reçoit votre adresse réseau, la zone affichée et ses propres données d’usage et de diagnostic.',
    },
  ],
};
