import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

import { SPACING } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';

/** A virtualised list with a screen's padding, for a `Screen` or `Sheet` that is not scrollable. */
export function ScreenList<TItem>(
  props: FlashListProps<TItem> & { ref?: Ref<FlashListRef<TItem>> },
): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: SPACING.gutter,
        paddingTop: SPACING.sm,
        paddingBottom: bottomInset + SPACING.xl,
      }}
      {...props}
    />
  );
}
