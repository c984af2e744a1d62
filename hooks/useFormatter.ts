import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatter, type Formatter } from '@/locales/formatter';

/** Returns the formatter of the current language; its identity changes only with the language. */
export function useFormatter(): Formatter {
  const { language } = useTranslation().i18n;
  return useMemo(() => createFormatter(language === 'fr' ? 'fr' : 'en'), [language]);
}
