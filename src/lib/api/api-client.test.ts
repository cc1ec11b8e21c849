import { AxiosError } from 'axios';

import { createApiClient } from './api-client';
import { getErrorCode, getErrorMessage, isPermanentError } from './api-error';

function createClient(httpAdapter, onUnauthorized = jest.fn()) {
  return createApiClient({
    apiUrl: 'https://api.homestand.test',
    getToken: () => 'token-1',
    httpAdapter,
    onUnauthorized,
  });
}

function buildHttpError(status, data, config) {
  return new AxiosError('Request failed', undefined, config, undefined, { status, data });
}

describe('createApiClient', () => {
  it('sends the bearer token with a timeout of 15 s', async () => {
    const { config } = await createClient(async (config) => ({ config })).get('/sync');

    expect(config).toMatchObject({ timeout: 15_000, headers: { Authorization: 'Bearer token-1' } });
  });

  it('reports the token of a request that is answered with 401', async () => {
    const onUnauthorized = jest.fn();
    const client = createClient(
      (config) => Promise.reject(buildHttpError(401, {}, config)),
      onUnauthorized,
    );

    await expect(client.get('/sync')).rejects.toThrow();

    expect(onUnauthorized).toHaveBeenCalledWith('token-1');
  });
});

describe('getErrorMessage', () => {
  it.each([
    ['a timeout', new AxiosError('timeout', AxiosError.ECONNABORTED), /took too long/],
    ['a network error', new AxiosError('Network Error', AxiosError.ERR_NETWORK), /Can’t reach/],
    ['a refusal', buildHttpError(422, { code: 'invalid', message: 'Too long.' }), /^Too long\.$/],
    ['a proxy error page', buildHttpError(502, '<html>'), /Something went wrong/],
    ['a programming error', new TypeError('value is undefined'), /Something went wrong/],
  ])('describes %s', (_description, error, expectedPattern) => {
    expect(getErrorMessage(error)).toMatch(expectedPattern);
  });
});

it('returns the code of an error body', () => {
  expect(getErrorCode(buildHttpError(422, { code: 'scheduleNotPublished', message: '' }))).toBe(
    'scheduleNotPublished',
  );
});

describe('isPermanentError', () => {
  it.each([
    [401, false],
    [404, true],
    [408, false],
    [409, true],
    [422, true],
    [429, false],
    [500, false],
  ])('for status %i is %s', (status, expected) => {
    expect(isPermanentError(buildHttpError(status, { code: 'code', message: 'message' }))).toBe(
      expected,
    );
  });

  it('is false for a 404 that did not come from the API', () => {
    expect(isPermanentError(buildHttpError(404, '<html>'))).toBe(false);
  });
});
