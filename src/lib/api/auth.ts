import type { AxiosInstance } from 'axios';

import { formatAuthorization } from './api-client';
import type { components } from './schema';

type Schemas = components['schemas'];

export type SignInResponse = Schemas['SignInResponse'];
export type CodeCredentials = Schemas['VerifyRequest'];
export type PasswordCredentials = Schemas['PasswordRequest'];

export async function requestCode(client: AxiosInstance, email: string): Promise<void> {
  await client.post('/auth/code', { email });
}

export async function verifyCode(
  client: AxiosInstance,
  credentials: CodeCredentials,
): Promise<SignInResponse> {
  return (await client.post<SignInResponse>('/auth/verify', credentials)).data;
}

export async function verifyPassword(
  client: AxiosInstance,
  credentials: PasswordCredentials,
): Promise<SignInResponse> {
  return (await client.post<SignInResponse>('/auth/password', credentials)).data;
}

export async function revokeSession(client: AxiosInstance, token: string): Promise<void> {
  await client.post('/auth/logout', undefined, {
    headers: { Authorization: formatAuthorization(token) },
  });
}

export async function deleteAccount(client: AxiosInstance): Promise<void> {
  await client.delete('/account');
}
