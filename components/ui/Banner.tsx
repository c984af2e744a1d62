import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useFontScale';
import { useTheme } from '@/hooks/useTheme';
import { joinSpoken } from '@/locales/text';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Touchable } from './Touchable';

const TONES = {
  info: { background: 'primaryTint', foreground: 'text', action: 'primary' },
  neutral: { background: 'surfaceMuted', foreground: 'text', action: 'primary' },
  warning: { background: 'warningTint', foreground: 'warning', action: 'warning' },
  danger: { background: 'dangerTint', foreground: 'danger', action: 'danger' },
} as const;

interface BannerProps {
  icon: IconName;
  message: string;
  /** Makes the banner prominent: a bold first line, and the icon in an amber circle. */
  title?: string;
  /** A bold lead-in on the message's own line. */
  emphasis?: string;
  tone?: keyof typeof TONES;
  numberOfLines?: number;
  /** Makes the whole banner a button with a chevron. Excludes `action`. */
  onPress?: () => void;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
}

export function Banner({
  icon,
  message,
  title,
  emphasis,
  tone = 'info',
  numberOfLines,
  onPress,
  action,
}: BannerProps): ReactElement {
  const { colours } = useTheme();
  const isLargeText = useIsLargeText();
  const { background, foreground, action: actionColour } = TONES[tone];
  const style = [styles.banner, { backgroundColor: colours[background] }];
  const actionButton = action && (
    <Touchable
      label={action.label}
      onPress={action.onPress}
      aria-busy={action.isLoading}
      style={styles.action}
    >
      {action.isLoading ? (
        <ActivityIndicator aria-hidden color={colours[actionColour]} />
      ) : (
        <AppText variant="label" colour={actionColour}>
          {action.label}
        </AppText>
      )}
    </Touchable>
  );
  const leadingIcon = title ? (
    <IconCircle name={icon} tone="accent" size={44} />
  ) : (
    <Icon name={icon} size={18} colour={foreground} />
  );

  const content = (
    <>
      {!isLargeText && leadingIcon}
      <View style={[styles.text, Boolean(title) && styles.prominentText]}>
        {title ? (
          <AppText variant="row" colour={foreground}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="caption" colour={foreground} numberOfLines={numberOfLines}>
          {emphasis ? (
            <AppText variant="label" colour={foreground}>{`${emphasis} · `}</AppText>
          ) : null}
          {message}
        </AppText>
        {isLargeText && actionButton}
      </View>
      {!isLargeText && actionButton}
      {onPress && <Icon name="chevron-forward" size={18} colour={foreground} />}
    </>
  );
  return onPress ? (
    <Touchable label={joinSpoken(title, emphasis, message)} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
  },
  text: { flex: 1, paddingVertical: SPACING.md },
  prominentText: { paddingVertical: 14 },
  action: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
