import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/app/App';
import { FontScaleContext } from '@/hooks/useFontScale';

import { ControlPanel } from './controls/ControlPanel';
import { useDeviceState } from './controls/deviceState';
import { LockScreenPreview } from './push/LockScreenPreview';
import { NotificationBanners } from './push/NotificationBanners';
import type { StandInServices } from './standIns/services';

/** The app on the simulated phone. */
export function DevApp({ services }: { services: StandInServices }): ReactElement {
  const fontScale = useDeviceState((device) => device.fontScale);
  const isPanelVisible = useDeviceState((device) => device.isPanelVisible);
  return (
    <SafeAreaProvider>
      <FontScaleContext value={fontScale}>
        <App services={services} />
      </FontScaleContext>
      <NotificationBanners notifications={services.notifications} />
      {isPanelVisible && <LockScreenPreview liveActivity={services.liveActivity} />}
      {isPanelVisible && <ControlPanel services={services} />}
    </SafeAreaProvider>
  );
}
