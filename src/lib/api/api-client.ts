import { type AxiosAdapter, type AxiosInstance, create, isAxiosError } from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;
const BEARER_PREFIX = 'Bearer ';

interface ApiClientOptions {
  apiUrl: string;
  httpAdapter?: AxiosAdapter;
  getToken(): string | null;
  /** Receives the token that the refused request carried, which may no longer be current. */
  onUnauthorized(token: string): void;
}

export function formatAuthorization(token: string): string {
  return BEARER_PREFIX + token;
}

export function createApiClient(options: ApiClientOptions): AxiosInstance {
  const client = create({
    baseURL: options.apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter: options.httpAdapter,
  });

  client.interceptors.request.use((config) => {
    const token = options.getToken();
    if (token !== null) config.headers.Authorization ??= formatAuthorization(token);
    return config;
  });

  client.interceptors.response.use(undefined, (error: unknown) => {
    if (isAxiosError(error) && error.response?.status === 401) {
      const authorization = error.config?.headers.Authorization;
      if (typeof authorization === 'string') {
        options.onUnauthorized(authorization.slice(BEARER_PREFIX.length));
      }
    }
    throw error;
  });

  return client;
}
