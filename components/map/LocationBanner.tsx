import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePosition } from '@/hooks/usePosition';

/** Says why there is no position, with the action that gets one. */
export function LocationBanner(): ReactElement {
  const { t } = useTranslation();
  const { access, requestAccess } = usePosition();
  const isLocating = access === 'checking' || access === 'granted';
  const title = t(isLocating ? 'map.location.locating' : 'map.location.enable');
  useAnnouncement(title);
  if (isLocating) return <Banner icon="navigate" message={title} />;

  const canPrompt = access === 'undetermined' || access === 'denied';
  return (
    <View style={styles.container}>
      <Banner
        icon="navigate"
        tone="warning"
        title={title}
        message={t(canPrompt ? 'map.location.privacy' : `map.location.${access}`)}
      />
      <Button
        label={t(canPrompt ? 'map.location.allow' : 'common.openSettings')}
        onPress={requestAccess}
        isCompact
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
});
