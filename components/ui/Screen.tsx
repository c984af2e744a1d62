import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useTheme } from '@/hooks/useTheme';

import { FocusedStatusBar } from './FocusedStatusBar';

/** How far the hero's colour extends above it, to cover the gap of an iOS overscroll. */
const OVERSCROLL_HEIGHT = 1000;

/** The scroll offset at which the first row of a hero is out of sight. */
const COLLAPSE_OFFSET = 48;

interface ScreenProps {
  /** Fixed below the status bar: a `NavigationBar`, a `ScreenTitle`, a `SearchField`. */
  header?: ReactNode;
  /** Replaces `header` once the hero has scrolled away. */
  collapsedHeader?: ReactNode;
  /** Colours the status bar area, the header and the hero. */
  headerColour?: string;
  /** Continues the header with rounded corners, and scrolls with the content. */
  hero?: ReactNode;
  /** Pinned above the safe area and the keyboard. */
  action?: ReactNode;
  /** Pass false when the children scroll by themselves; they then get no padding. */
  isScrollable?: boolean;
  children?: ReactNode;
}

export function Screen({
  header,
  collapsedHeader,
  headerColour,
  hero,
  action,
  isScrollable = true,
  children,
}: ScreenProps): ReactElement {
  const { colours } = useTheme();
  const { top: topInset } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const backgroundColor = headerColour ?? colours.background;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colours.background }]}
    >
      <FocusedStatusBar backgroundColour={backgroundColor} />
      <View style={{ paddingTop: topInset, backgroundColor }}>
        {header ? (
          <View style={styles.header}>{isCollapsed ? collapsedHeader : header}</View>
        ) : null}
      </View>
      {isScrollable ? (
        <ScrollView
          onScroll={
            collapsedHeader
              ? ({ nativeEvent }) => setIsCollapsed(nativeEvent.contentOffset.y > COLLAPSE_OFFSET)
              : undefined
          }
          scrollEventThrottle={16}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.scrollContent,
            { paddingBottom: action ? 0 : bottomInset },
          ]}
        >
          {hero ? (
            <View style={[styles.hero, { backgroundColor }]}>
              <View style={[styles.overscroll, { backgroundColor }]} />
              {hero}
            </View>
          ) : null}
          <View style={styles.content}>{children}</View>
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {action ? (
        <View
          style={[
            styles.action,
            { borderColor: colours.border, paddingBottom: Math.max(bottomInset, SPACING.md) },
          ]}
        >
          {action}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm },
  scrollContent: { flexGrow: 1 },
  hero: {
    gap: SPACING.md,
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.gutter,
    borderBottomLeftRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
  },
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    left: 0,
    right: 0,
    height: OVERSCROLL_HEIGHT,
  },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xl,
  },
  action: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
});
