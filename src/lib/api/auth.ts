import type { AxiosInstance } from 'axios';

import type { Profile } from '@/domain/models';

import { formatAuthorization } from './api-client';

export interface SessionResponse {
  token: string;
  profile: Profile;
}
export interface CodeCredentials {
  email: string;
  code: string;
  password?: string;
}
export interface PasswordCredentials {
  email: string;
  password: string;
}

export async function requestCode(client: AxiosInstance, email: string): Promise<void> {
  await client.post('/auth/code', { email });
}

export async function verifyCode(
  client: AxiosInstance,
  credentials: CodeCredentials,
): Promise<SessionResponse> {
  return (await client.post<SessionResponse>('/auth/verify', credentials)).data;
}

export async function verifyPassword(
  client: AxiosInstance,
  credentials: PasswordCredentials,
): Promise<SessionResponse> {
  return (await client.post<SessionResponse>('/auth/password', credentials)).data;
}

export async function revokeSession(client: AxiosInstance, token: string): Promise<void> {
  await client.post('/auth/logout', undefined, {
    headers: { Authorization: formatAuthorization(token) },
  });
}

export async function deleteAccount(client: AxiosInstance): Promise<void> {
  await client.delete('/account');
}
