import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { usePosition } from '@/hooks/usePosition';

/** One line, since Home stays useful without a position. It asks, or opens the phone's settings. */
export function LocationPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const { access, requestAccess } = usePosition();
  if (access === 'checking' || access === 'granted') return null;
  const canPrompt = access === 'undetermined' || access === 'denied';
  return (
    <Banner
      tone="warning"
      icon="navigate"
      message={t(canPrompt ? 'map.location.enable' : `home.location.${access}`)}
      onPress={requestAccess}
    />
  );
}
