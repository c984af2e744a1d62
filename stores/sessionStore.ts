import { create } from 'zustand';

import type { Session } from '@/models/session';

interface SessionState {
  session: Session | null;
  /** True from an expiry or revocation until the next sign-in. */
  hasExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ session: null, hasExpired: false }));
