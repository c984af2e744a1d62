import type { privacy as english } from '../en/privacy';

export const privacy: typeof english = {
  sections: [{ title: 'Votre position', body: 'Votre position ne quitte jamais votre téléphone.' }],
};
