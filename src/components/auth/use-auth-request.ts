import { useRef, useState } from 'react';

import { getErrorMessage, getErrorStatus, isPermanentError } from '@/lib/api/api-error';

export interface AuthFailure<Name extends string = string> {
  requestName: Name;
  message: string;
  /** Whether the server refused the submitted value, which the form shows beside its field. */
  isInvalidInput: boolean;
  /** Absent when sending the same request again cannot succeed. */
  retry?: () => void;
}

export interface AuthRequest<Name extends string> {
  /** Ignored while a request is pending. `name` tells the form which button to spin. */
  run: (name: Name, sendRequest: () => Promise<void>) => Promise<void>;
  pendingName: Name | null;
  failure: AuthFailure<Name> | null;
  clearFailure: () => void;
}

/** The state of a form's requests, with the failure kept on screen rather than in a toast. */
export function useAuthRequest<Name extends string>(): AuthRequest<Name> {
  const [pendingName, setPendingName] = useState<Name | null>(null);
  const [failure, setFailure] = useState<AuthFailure<Name> | null>(null);
  // State alone would admit a second submission that arrives before the next render.
  const isPendingRef = useRef(false);

  async function run(name: Name, sendRequest: () => Promise<void>): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setPendingName(name);
    setFailure(null);
    try {
      await sendRequest();
    } catch (error) {
      const status = getErrorStatus(error);
      const canRetry = !isPermanentError(error) && status !== 429;
      setFailure({
        requestName: name,
        message: getErrorMessage(error),
        isInvalidInput: status === 422,
        retry: canRetry ? () => run(name, sendRequest) : undefined,
      });
    } finally {
      isPendingRef.current = false;
      setPendingName(null);
    }
  }

  return { run, pendingName, failure, clearFailure: () => setFailure(null) };
}

/** Returns the server's reason if it refused the input of the request `requestName`. */
export function getFieldError<Name extends string>(
  failure: AuthFailure<Name> | null,
  requestName: Name,
): string | null {
  return failure?.isInvalidInput && failure.requestName === requestName ? failure.message : null;
}
