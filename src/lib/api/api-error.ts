import { AxiosError, isAxiosError } from 'axios';

import type { components } from './schema';

type ErrorBody = components['schemas']['ErrorBody'];

const TIMEOUT_CODES = [AxiosError.ECONNABORTED, AxiosError.ETIMEDOUT];

/** Returns the server's error body. A reply from a proxy has none. */
function getErrorBody(error: unknown): ErrorBody | undefined {
  if (!isAxiosError<Partial<ErrorBody> | null>(error)) return undefined;
  const { code, message, fieldErrors } = error.response?.data ?? {};
  return typeof code === 'string' && typeof message === 'string'
    ? { code, message, fieldErrors }
    : undefined;
}

/** Whether a request ended without a response: a timeout, no connection, or a cancellation. */
export function isNetworkError(error: unknown): boolean {
  return isAxiosError(error) && error.response === undefined;
}

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** Returns the server's stable identifier of the error, such as `scheduleNotPublished`. */
export function getErrorCode(error: unknown): string | undefined {
  return getErrorBody(error)?.code;
}

/** Whether the server refused the request for a reason that sending it again cannot change. */
export function isPermanentError(error: unknown): boolean {
  const status = getErrorStatus(error);
  if (status === undefined || getErrorBody(error) === undefined) return false;
  return status < 500 && ![401, 408, 429].includes(status);
}

/** Converts any thrown value to a sentence for the user. */
export function getErrorMessage(error: unknown): string {
  if (isAxiosError(error) && TIMEOUT_CODES.some((code) => code === error.code)) {
    return 'That took too long. Check your connection and try again.';
  }
  if (isNetworkError(error)) return 'Can’t reach Homestand. Check your connection and try again.';
  return getErrorBody(error)?.message ?? 'Something went wrong. Please try again.';
}
