import type { AxiosInstance } from 'axios';

import type { components } from './schema';

type Schemas = components['schemas'];

export type EditResult = Schemas['EditResult'];
export type SyncResponse = Schemas['SyncResponse'];

/** The requests of one sync cycle. */
export interface SyncApi {
  pullChanges(cursor: string | null): Promise<SyncResponse>;
  putBatch(path: '/events' | '/tickets', items: { id: string }[]): Promise<EditResult[]>;
  putRow(path: string, edit: object | undefined): Promise<EditResult>;
  deleteRow(path: string, request?: Schemas['DeleteRequest']): Promise<void>;
}

/** `signal` cancels every request. */
export function createSyncApi(client: AxiosInstance, signal: AbortSignal): SyncApi {
  return {
    async pullChanges(cursor) {
      return (await client.get<SyncResponse>('/sync', { params: { since: cursor }, signal })).data;
    },
    async putBatch(path, items) {
      const response = await client.put<Schemas['BatchResponse']>(path, { items }, { signal });
      return response.data.results;
    },
    async putRow(path, edit) {
      return (await client.put<EditResult>(path, edit, { signal })).data;
    },
    async deleteRow(path, request) {
      await client.delete(path, { data: request, signal });
    },
  };
}
