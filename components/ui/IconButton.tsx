import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, type ColourName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  surface: { background: 'surface', foreground: 'text' },
  muted: { background: 'surfaceMuted', foreground: 'text' },
  primary: { background: 'primary', foreground: 'onPrimary' },
  hero: { background: 'heroOverlay', foreground: 'onHero' },
  plain: { background: null, foreground: 'textSecondary' },
} satisfies Record<string, Record<string, ColourName | null>>;

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** Replaces the variant's icon colour. */
  iconColour?: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  iconColour,
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  const { colours } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[
        styles.button,
        background && { backgroundColor: colours[background] },
        variant === 'surface' && { borderWidth: 1, borderColor: colours.border },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={22} style={{ color: iconColour ?? colours[foreground] }} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
  disabled: { opacity: 0.45 },
});
