import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_SHADOW, MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLargeText } from '@/hooks/useFontScale';
import { useTheme } from '@/hooks/useTheme';
import { dismissToast, useToastStore, type Toast } from '@/stores/toastStore';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

const DISPLAY_DURATION_MS = 6000;
/** Clears the tab bar and a pinned action. */
const BOTTOM_OFFSET = 88;

function ToastView({ message, onRetry }: Toast): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const isLargeText = useIsLargeText();
  useAnnouncement(message);

  // A toast with Retry stays until it is answered, so that a slow reader does not lose the action.
  useEffect(() => {
    if (onRetry) return;
    const timer = setTimeout(dismissToast, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [onRetry]);

  const retryButton = onRetry && (
    <Touchable
      label={t('common.retry')}
      onPress={() => {
        dismissToast();
        onRetry();
      }}
      style={styles.retry}
    >
      <AppText variant="label" colour="accent">
        {t('common.retry')}
      </AppText>
    </Touchable>
  );
  return (
    <Animated.View
      role="alert"
      entering={FadeIn}
      exiting={FadeOut}
      style={[
        styles.toast,
        { backgroundColor: colours.hero, borderColor: colours.onHeroSecondary },
      ]}
    >
      <View style={styles.message}>
        <AppText variant="caption" colour="onHero">
          {message}
        </AppText>
        {isLargeText && retryButton}
      </View>
      {!isLargeText && retryButton}
      <IconButton
        icon="close"
        variant="plain"
        iconColour={colours.onHeroSecondary}
        label={t('common.close')}
        onPress={dismissToast}
      />
    </Animated.View>
  );
}

export function ToastHost(): ReactElement {
  const { toast } = useToastStore();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.host, { bottom: bottom + BOTTOM_OFFSET }]}>
      {toast && <ToastView key={toast.id} {...toast} />}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: SPACING.md, right: SPACING.md, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADII.card,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1, paddingVertical: SPACING.lg },
  retry: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
