import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Mascot } from '@/components/ui/Mascot';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SPACING } from '@/constants/theme';
import { joinDetails } from '@/locales/text';

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('settings.privacy')} />
      <Card isPadded style={styles.privacy}>
        {t('privacy.sections', { returnObjects: true }).map(({ title, body }) => (
          <View key={title} style={styles.section}>
            <AppText role="heading" variant="row">
              {title}
            </AppText>
            <AppText variant="caption" colour="textSecondary">
              {body}
            </AppText>
          </View>
        ))}
      </Card>
      <View style={styles.about}>
        <Mascot size={56} />
        <AppText variant="row">
          {joinDetails(t('common.appName'), Constants.expoConfig?.version)}
        </AppText>
        <AppText variant="caption" colour="textSecondary" align="center">
          {t('settings.about')}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  privacy: { gap: SPACING.lg },
  section: { gap: 2 },
  about: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.lg },
});
