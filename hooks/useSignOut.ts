import { useCallback } from 'react';

import { signOut } from '@/stores/sessionLifecycle';

import { useServices } from './useServices';

export function useSignOut(): () => Promise<void> {
  const services = useServices();
  return useCallback(() => signOut(services), [services]);
}
