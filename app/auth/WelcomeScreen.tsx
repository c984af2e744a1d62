import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FocusedStatusBar } from '@/components/ui/FocusedStatusBar';
import { Mascot } from '@/components/ui/Mascot';
import { RadioCard } from '@/components/ui/RadioCard';
import { LANGUAGE_OPTIONS } from '@/constants/languages';
import { RADII, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useFontScale';
import { useTheme } from '@/hooks/useTheme';
import type { RootScreenProps } from '@/models/navigation';
import { completeWelcome, setLocale, useSettingsStore } from '@/stores/settingsStore';

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const locale = useSettingsStore((settings) => settings.locale);

  const openSignIn = (): void => {
    navigation.navigate('SignIn');
    completeWelcome();
  };

  return (
    <View style={[styles.screen, { backgroundColor: colours.hero, paddingTop: insets.top }]}>
      <FocusedStatusBar backgroundColour={colours.hero} />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <Mascot size={isLargeText ? 88 : 184} />
          <AppText role="heading" variant="display" colour="onHero" style={styles.name}>
            {t('common.appName')}
          </AppText>
          <AppText maxScale={1.2} colour="onHeroSecondary" align="center">
            {t('auth.tagline')}
          </AppText>
        </View>
        <View
          style={[
            styles.panel,
            { backgroundColor: colours.background, paddingBottom: insets.bottom + SPACING.gutter },
          ]}
        >
          <AppText role="heading" variant="button">
            {t('auth.chooseLanguage')}
          </AppText>
          <View role="radiogroup" aria-label={t('auth.chooseLanguage')} style={styles.languages}>
            {LANGUAGE_OPTIONS.map(({ value, label }) => (
              <RadioCard
                key={value}
                title={label}
                isSelected={value === locale}
                onPress={() => setLocale(value)}
              />
            ))}
          </View>
          <Button label={t('auth.continue')} onPress={openSignIn} />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xl,
  },
  name: { marginTop: SPACING.lg },
  panel: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xl,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  languages: { gap: SPACING.sm, marginBottom: SPACING.sm },
});
