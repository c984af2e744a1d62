import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { Touchable } from '@/components/ui/Touchable';
import { FLOATING_SHADOW, RADII, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useFontScale';
import { useTheme } from '@/hooks/useTheme';

import { createHeightListener } from './heightListener';

const DRAG_THRESHOLD_POINTS = 12;

interface MapSheetProps {
  /** Can be dragged to expand or collapse the sheet. With large text it scrolls instead. */
  header?: ReactNode;
  /** True when `children` shows more once the sheet is expanded. */
  hasMoreContent: boolean;
  onCollapsedHeightChange: (height: number) => void;
  children: (isExpanded: boolean) => ReactNode;
}

/** The panel over the bottom of the map. */
export function MapSheet({
  header,
  hasMoreContent,
  onCollapsedHeightChange,
  children,
}: MapSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const [isExpansionRequested, setIsExpansionRequested] = useState(false);
  const isLargeText = useIsLargeText();
  const isExpandable = hasMoreContent || isLargeText;
  const isExpanded = isExpandable && isExpansionRequested;
  const dragGesture = Gesture.Pan()
    .enabled(isExpandable)
    .activeOffsetY([-DRAG_THRESHOLD_POINTS, DRAG_THRESHOLD_POINTS])
    .runOnJS(true)
    .onStart(({ velocityY }) => setIsExpansionRequested(velocityY < 0));

  return (
    <Animated.View
      layout={LinearTransition}
      style={[
        styles.sheet,
        { maxHeight: isExpanded ? '80%' : '50%', backgroundColor: colours.surface },
      ]}
      onLayout={createHeightListener((height) => {
        if (!isExpanded) onCollapsedHeightChange(height);
      })}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={!isExpandable && styles.withoutHandle}>
          {isExpandable && (
            <Touchable
              label={t(isExpanded ? 'map.collapse' : 'map.expand')}
              aria-expanded={isExpanded}
              hitSlop={{ top: 10, bottom: 10 }}
              onPress={() => setIsExpansionRequested(!isExpanded)}
              style={styles.handleArea}
            >
              <View style={[styles.handle, { backgroundColor: colours.textSecondary }]} />
            </Touchable>
          )}
          {!isLargeText && <View style={styles.header}>{header}</View>}
        </View>
      </GestureDetector>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {isLargeText && header}
        {children(isExpanded)}
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    boxShadow: FLOATING_SHADOW,
  },
  withoutHandle: { paddingTop: SPACING.gutter },
  handleArea: { height: 24, alignItems: 'center', justifyContent: 'center' },
  handle: { width: 40, height: 5, opacity: 0.35, borderRadius: RADII.round },
  header: { paddingHorizontal: SPACING.gutter },
  content: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xs },
});
