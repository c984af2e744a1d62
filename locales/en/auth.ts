export const auth = {
  tagline: 'Every Games shuttle,\nright when you need it.',
  chooseLanguage: 'Choose your language',
  continue: 'Continue',
  numberLabel: 'Accreditation number',
  numberHint: 'It’s printed on your pass. No name, no password.',
  validate: 'Validate',
  privacy: 'Your location never leaves your phone.',
  sessionExpired: 'Your session has ended. Sign in again: your favourites are still here.',
  errors: {
    format: 'Use 6 to 12 letters and digits.',
    unknown_number: 'We don’t recognise this number. Check it against your pass.',
    offline: 'Connection needed for first sign-in',
    rate_limited: 'Too many attempts. Try again in {{minutes}} min.',
    failed: 'That didn’t work. Try again.',
  },
};
