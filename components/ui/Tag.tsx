import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const TONES = {
  accent: { background: 'accent', foreground: 'onAccent' },
  warning: { background: 'warningTint', foreground: 'warning' },
  live: { background: 'liveTint', foreground: 'live' },
  primary: { background: 'primaryTint', foreground: 'primary' },
} as const;

interface TagProps {
  label: string;
  icon?: IconName;
  tone?: keyof typeof TONES;
  isSmall?: boolean;
}

/** A pill that states a fact and cannot be pressed. */
export function Tag({ label, icon, tone = 'accent', isSmall }: TagProps): ReactElement {
  const { colours } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.tag, isSmall && styles.small, { backgroundColor: colours[background] }]}>
      {icon && <Icon name={icon} size={isSmall ? 12 : 16} colour={foreground} />}
      <AppText
        variant={isSmall ? 'tag' : 'label'}
        colour={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.sheet,
  },
  small: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.tile,
  },
  label: { flexShrink: 1 },
});
