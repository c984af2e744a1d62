import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SPACING, type ColourName } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useFontScale';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', border: 'primary', foreground: 'onPrimary' },
  accent: { background: 'accent', border: 'accent', foreground: 'onAccent' },
  tinted: { background: 'primaryTint', border: 'primaryTint', foreground: 'primary' },
  outline: { background: 'surface', border: 'primary', foreground: 'primary' },
  danger: { background: 'dangerTint', border: 'dangerTint', foreground: 'danger' },
} satisfies Record<string, Record<string, ColourName>>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Defaults to `label`. */
  spokenLabel?: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  spokenLabel = label,
  icon,
  variant = 'primary',
  isCompact,
  isLoading,
  isDisabled,
  style,
}: ButtonProps): ReactElement {
  const { colours } = useTheme();
  const isLargeText = useIsLargeText();
  const { background, border, foreground } = VARIANTS[variant];
  return (
    <Touchable
      label={spokenLabel}
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        { backgroundColor: colours[background], borderColor: colours[border] },
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colours[foreground]} />
      ) : (
        icon && !isLargeText && <Icon name={icon} size={18} colour={foreground} />
      )}
      <AppText
        variant={isCompact ? 'label' : 'button'}
        colour={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderRadius: RADII.round,
  },
  compact: { minHeight: 44, paddingHorizontal: SPACING.lg },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
