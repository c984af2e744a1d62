import { useMutation } from '@tanstack/react-query';
import {
  isAccreditationNumber,
  normalizeAccreditationNumber,
  SECONDS_PER_MINUTE,
} from '@tukki/transit';
import { HttpStatusCode } from 'axios';
import { useState } from 'react';

import { ApiError, isConnectionError } from '@/services/api/errors';
import { signIn } from '@/stores/sessionLifecycle';

import { useServices } from './useServices';

type SignInError = 'format' | 'unknown_number' | 'offline' | 'rate_limited' | 'failed';

interface SignInState {
  /** Takes the text as typed. A malformed number sends no request. */
  signIn: (input: string) => void;
  isPending: boolean;
  error: SignInError | null;
  /** Set with `rate_limited`. */
  retryAfterMinutes: number | null;
  clearError: () => void;
}

const ERRORS_BY_STATUS: Record<number, SignInError> = {
  [HttpStatusCode.Unauthorized]: 'unknown_number',
  [HttpStatusCode.NotFound]: 'unknown_number',
  [HttpStatusCode.TooManyRequests]: 'rate_limited',
};

function getSignInError(error: Error): SignInError {
  if (isConnectionError(error)) return 'offline';
  return (error instanceof ApiError && ERRORS_BY_STATUS[error.status ?? 0]) || 'failed';
}

export function useSignIn(): SignInState {
  const services = useServices();
  const [isMalformed, setIsMalformed] = useState(false);
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: (accreditationNumber: string) => signIn(services, accreditationNumber),
  });
  const retryAfterSeconds = error instanceof ApiError ? error.retryAfterSeconds : undefined;

  return {
    signIn(input) {
      if (isPending) return;
      const accreditationNumber = normalizeAccreditationNumber(input);
      const isValid = isAccreditationNumber(accreditationNumber);
      setIsMalformed(!isValid);
      if (isValid) mutate(accreditationNumber);
    },
    isPending,
    error: isMalformed ? 'format' : error && getSignInError(error),
    retryAfterMinutes: retryAfterSeconds ? Math.ceil(retryAfterSeconds / SECONDS_PER_MINUTE) : null,
    clearError() {
      setIsMalformed(false);
      if (error) reset();
    },
  };
}
