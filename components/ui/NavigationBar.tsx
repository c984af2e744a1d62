import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { IconButton, type IconButtonProps } from './IconButton';

interface NavigationBarProps {
  title?: string;
  /** Replaces the text colour of the title on a coloured header. */
  titleColour?: string;
  trailing?: ReactNode;
  /** Overrides for the back button, such as its icon or its variant on a coloured header. */
  backButton?: Partial<IconButtonProps>;
}

export function NavigationBar({
  title,
  titleColour,
  trailing,
  backButton,
}: NavigationBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <IconButton
        icon="chevron-back"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
        {...backButton}
      />
      {title ? (
        <AppText
          role="heading"
          variant="button"
          align="center"
          maxScale={1.2}
          numberOfLines={2}
          style={[styles.title, titleColour ? { color: titleColour } : null]}
        >
          {title}
        </AppText>
      ) : null}
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  title: { flex: 1 },
  trailing: { minWidth: MIN_TOUCH_SIZE, flexShrink: 1, alignItems: 'flex-end' },
});
