import type { AxiosInstance } from 'axios';

import type { InventorySheet } from '@/domain/inventory/sheet-model';
import type { ShareLink } from '@/domain/models';

import { getErrorStatus } from './api-error';
import type { components } from './schema';

type Schemas = components['schemas'];

const HTTP_GONE = 410;

export async function createShareLink(
  client: AxiosInstance,
  newLink: Schemas['NewShareLink'],
): Promise<ShareLink> {
  return (await client.post<ShareLink>('/links', newLink)).data;
}

export async function updateShareLink(
  client: AxiosInstance,
  linkId: string,
  settings: Schemas['ShareLinkSettings'],
): Promise<void> {
  await client.put(`/links/${linkId}`, settings);
}

export async function revokeShareLink(client: AxiosInstance, linkId: string): Promise<void> {
  await client.delete(`/links/${linkId}`);
}

/** Resolves to null when `slug` is revoked or unknown. */
export async function fetchPublicSheet(
  client: AxiosInstance,
  slug: string,
): Promise<InventorySheet | null> {
  try {
    const response = await client.get<InventorySheet>(`/s/${encodeURIComponent(slug)}`, {
      headers: { Accept: 'application/json' },
    });
    return response.data;
  } catch (error) {
    if (getErrorStatus(error) === HTTP_GONE) return null;
    throw error;
  }
}
