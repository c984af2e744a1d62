import type { Coordinates } from '@tukki/transit';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { LIGHT_COLOURS, RADII } from '@/constants/theme';
import type { LocationAccess } from '@/services/location';
import type { NotificationPermission } from '@/services/notifications';
import { refreshLocationAccess } from '@/stores/positionStore';

import { useDeviceState } from './deviceState';
import { OptionGroup } from './OptionGroup';
import demo from '../network/demo.json';
import type { StandInServices } from '../standIns/services';

const POSITIONS: Record<string, Coordinates> = {
  Village: demo.position,
  Arena: { lat: 14.7346, lon: -17.2112 },
  Dakar: { lat: 14.6815, lon: -17.4452 },
  Saly: { lat: 14.4402, lon: -17.0131 },
  Paris: { lat: 48.8566, lon: 2.3522 },
};
const NOTIFICATION_PERMISSIONS: Record<string, NotificationPermission> = {
  'Not asked': 'undetermined',
  Granted: 'granted',
  Denied: 'denied',
  Blocked: 'blocked',
};
const LOCATION_ACCESSES: Record<string, LocationAccess> = {
  ...NOTIFICATION_PERMISSIONS,
  Approximate: 'approximate',
  'Services off': 'services_off',
};

/** A handle on the left edge that opens the settings of the simulated phone. */
export function ControlPanel({ services }: { services: StandInServices }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const device = useDeviceState();
  const notificationPermission = useStore(services.notifications.store).permission;

  return (
    <>
      <Pressable
        role="button"
        aria-label="Simulated phone"
        hitSlop={12}
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <Icon name="options" size={14} colour="onHero" />
      </Pressable>
      <Sheet isVisible={isOpen} title="Simulated phone" onClose={() => setIsOpen(false)}>
        <OptionGroup
          title="Connection"
          valuesByLabel={{ Online: true, Offline: false }}
          value={device.isOnline}
          onChange={(isOnline) => useDeviceState.setState({ isOnline })}
        />
        <OptionGroup
          title="Position"
          valuesByLabel={POSITIONS}
          value={device.position}
          onChange={(position) => useDeviceState.setState({ position })}
        />
        <OptionGroup
          title="Location access"
          valuesByLabel={LOCATION_ACCESSES}
          value={device.locationAccess}
          onChange={(locationAccess) => {
            void useDeviceState.setState({ locationAccess });
            void refreshLocationAccess(services.location);
          }}
        />
        <OptionGroup
          title="Notifications"
          valuesByLabel={NOTIFICATION_PERMISSIONS}
          value={notificationPermission}
          onChange={(permission) => services.notifications.store.setState({ permission })}
        />
        <OptionGroup
          title="Text size"
          valuesByLabel={{ System: null, '135%': 1.35, '200%': 2 }}
          value={device.fontScale}
          onChange={(fontScale) => useDeviceState.setState({ fontScale })}
        />
        <AppText variant="caption" colour="textSecondary" selectable>
          Test logins: {Object.values(demo.logins).join(', ')}
        </AppText>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    left: 0,
    top: '45%',
    width: 18,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: RADII.tile,
    borderBottomRightRadius: RADII.tile,
    backgroundColor: LIGHT_COLOURS.backdrop,
  },
});
