import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface BubbleLinkProps {
  label: string;
  icon?: IconName;
  /** Replaces the icon. */
  leading?: ReactNode;
  onPress: () => void;
}

export function BubbleLink({ label, icon, leading, onPress }: BubbleLinkProps): ReactElement {
  const { colours } = useTheme();

  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.link, { backgroundColor: colours.surfaceMuted }]}
    >
      {icon ? <Icon name={icon} size={20} colour="primary" /> : leading}
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
      <Icon name="chevron-forward" size={16} colour="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.tile,
  },
  label: { flexGrow: 1, flexShrink: 1 },
});
