import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useFontScale';

import { AppText } from './AppText';

interface ScreenTitleProps {
  title: string;
  /** Usually an `IconLabel`. It takes the full width when the text is large. */
  subtitle?: ReactNode;
  trailing?: ReactNode;
}

/** A large title, placed in a screen's content or in its fixed header. */
export function ScreenTitle({ title, subtitle, trailing }: ScreenTitleProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {!isLargeText && subtitle}
        </View>
        {trailing}
      </View>
      {isLargeText && subtitle}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
