import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PassIllustration } from '@/components/auth/PassIllustration';
import { SignInCard } from '@/components/auth/SignInCard';
import { Banner } from '@/components/ui/Banner';
import { IconLabel } from '@/components/ui/IconLabel';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useFontScale';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import type { RootScreenProps } from '@/models/navigation';
import { useSessionStore } from '@/stores/sessionStore';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const isKeyboardVisible = useIsKeyboardVisible();
  const isLargeText = useIsLargeText();
  return (
    <Screen
      header={navigation.canGoBack() ? <NavigationBar /> : <View style={styles.emptyHeader} />}
    >
      {!isKeyboardVisible && !isLargeText && <PassIllustration />}
      {hasExpired && !isKeyboardVisible && (
        <Banner tone="warning" icon="time" message={t('auth.sessionExpired')} />
      )}
      <SignInCard />
      <IconLabel icon="lock-closed" style={styles.privacy}>
        {t('auth.privacy')}
      </IconLabel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyHeader: { height: MIN_TOUCH_SIZE },
  privacy: { justifyContent: 'center', marginTop: SPACING.xs },
});
