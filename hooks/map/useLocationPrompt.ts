import { useEffect, useRef } from 'react';

import { usePosition } from '@/hooks/usePosition';

/** Shows the system's location dialog once, if the rider has never answered it. */
export function useLocationPrompt(): void {
  const { access, requestAccess } = usePosition();
  const hasPromptedRef = useRef(false);
  useEffect(() => {
    if (access !== 'undetermined' || hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    void requestAccess();
  }, [access, requestAccess]);
}
