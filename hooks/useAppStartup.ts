import { useEffect, useState } from 'react';

import type { AppServices } from '@/services/types';
import { connectServices, restoreAppState } from '@/stores/startApp';

/** Returns true once the stored session, settings and feed have been loaded. */
export function useAppStartup(services: AppServices): boolean {
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => {
    const disconnectServices = connectServices(services);
    void restoreAppState(services).then(() => setIsRestored(true));
    return disconnectServices;
  }, [services]);
  return isRestored;
}
