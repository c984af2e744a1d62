import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface SheetProps {
  isVisible: boolean;
  title: string;
  /** Called by the close button, the backdrop and Android's back button, and on loss of focus. */
  onClose: () => void;
  /** Pass false for a full-height sheet whose children scroll by themselves, without padding. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Sheet({
  isVisible,
  title,
  onClose,
  isScrollable = true,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);

  // A modal would stay above the screen that a tapped notification opens.
  useEffect(() => {
    if (isVisible) return navigation?.addListener('blur', onClose);
  }, [isVisible, navigation, onClose]);
  return (
    <Modal
      aria-label={title}
      visible={isVisible}
      onRequestClose={onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.backdrop,
          { backgroundColor: colours.backdrop, paddingTop: insets.top + SPACING.xl },
        ]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            !isScrollable && styles.fullHeight,
            { backgroundColor: colours.background },
          ]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                { paddingBottom: insets.bottom + SPACING.gutter },
              ]}
            >
              {children}
            </ScrollView>
          ) : (
            // A sheet covers the tab bar, so its list needs the bottom inset on a tab screen too.
            <BottomTabBarHeightContext value={undefined}>{children}</BottomTabBarHeightContext>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end' },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  fullHeight: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  title: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.gutter },
});
