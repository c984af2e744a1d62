import type { LEAD_MINUTES_OPTIONS, Locale } from '@tukki/transit';
import { getLocales } from 'expo-localization';

import { i18n } from '@/locales';

import { createPersistedStore } from './createPersistedStore';

type LeadMinutes = (typeof LEAD_MINUTES_OPTIONS)[number];

interface Settings {
  locale: Locale;
  leadMin: LeadMinutes;
  hasCompletedWelcome: boolean;
}

/** Returns French or English, whichever the phone lists first; English when it lists neither. */
function getDeviceLocale(): Locale {
  const languageCodes = getLocales().map(({ languageCode }) => languageCode);
  return languageCodes.find((code) => code === 'fr' || code === 'en') ?? 'en';
}

export const useSettingsStore = createPersistedStore<Settings>({
  name: 'settings',
  version: 1,
  scope: 'device',
  initialState: { locale: getDeviceLocale(), leadMin: 5, hasCompletedWelcome: false },
});

function applyLocale({ locale }: Settings): void {
  if (locale !== i18n.language) void i18n.changeLanguage(locale);
}
applyLocale(useSettingsStore.getState());
useSettingsStore.subscribe(applyLocale);

export function setLocale(locale: Locale): void {
  useSettingsStore.setState({ locale });
}

export function setLeadMin(leadMin: LeadMinutes): void {
  useSettingsStore.setState({ leadMin });
}

export function completeWelcome(): void {
  useSettingsStore.setState({ hasCompletedWelcome: true });
}
