import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Bubble } from './Bubble';
import { Pulse } from '../ui/Pulse';

export function TypingBubble(): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const dot = <View style={[styles.dot, { backgroundColor: colours.textSecondary }]} />;

  return (
    <Bubble accessible role="progressbar" aria-label={t('assistant.typing')}>
      <Pulse style={styles.dots}>
        {dot}
        {dot}
        {dot}
      </Pulse>
    </Bubble>
  );
}

const styles = StyleSheet.create({
  dots: {
    flexDirection: 'row',
    gap: 5,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  dot: { width: 7, height: 7, borderRadius: RADII.round },
});
