import type { Locale } from '@tukki/transit';

/** Each language is named in itself, so that a rider finds theirs under either one. */
export const LANGUAGE_OPTIONS: readonly { value: Locale; label: string }[] = [
  { value: 'fr', label: 'Français' },
  { value: 'en', label: 'English' },
];
