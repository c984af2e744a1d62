import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Mascot } from '@/components/ui/Mascot';
import { FLOATING_SHADOW, RADII, SPACING } from '@/constants/theme';

import type { FakeNotifications } from '../standIns/notifications';

/** Draws the displayed notifications over the app, as the system's banners. */
export function NotificationBanners({
  notifications,
}: {
  notifications: FakeNotifications;
}): ReactElement {
  const { top } = useSafeAreaInsets();
  const displayed = useStore(notifications.store, (state) => state.displayed);
  return (
    <View role="alert" style={[styles.stack, { top: top + SPACING.sm }]}>
      {displayed.map((notification) => (
        <Card key={notification.id} style={styles.banner}>
          <ListRow
            leading={<Mascot size={40} />}
            title={notification.title}
            subtitle={notification.body}
            onPress={() => notifications.tap(notification)}
            style={styles.content}
          />
          <IconButton
            icon="close"
            variant="plain"
            label="Dismiss notification"
            onPress={() => notifications.dismiss(notification.id)}
          />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { position: 'absolute', left: SPACING.sm, right: SPACING.sm, gap: SPACING.sm },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.sheet,
    boxShadow: FLOATING_SHADOW,
  },
  content: { flex: 1, paddingRight: 0 },
});
