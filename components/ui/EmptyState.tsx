import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLargeText } from '@/hooks/useFontScale';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Mascot } from './Mascot';

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Replaces the mascot. */
  icon?: IconName;
  action?: ButtonProps;
}

/** Fills the free space of its parent and centres itself in it. */
export function EmptyState({ title, message, icon, action }: EmptyStateProps): ReactElement {
  const isLargeText = useIsLargeText();
  useAnnouncement(title);
  return (
    <View style={[styles.container, isLargeText && styles.compact]}>
      {icon ? (
        <IconCircle name={icon} size={isLargeText ? 56 : 72} />
      ) : (
        <Mascot size={isLargeText ? 56 : 120} />
      )}
      <View style={styles.text}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText colour="textSecondary" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gutter,
    paddingVertical: SPACING.xxl,
  },
  compact: { gap: SPACING.md, paddingVertical: SPACING.sm },
  text: { maxWidth: 340, gap: SPACING.xs },
  action: { minWidth: 170, maxWidth: '100%' },
});
