import type { Client } from 'openapi-fetch';
import type { components, paths } from './schema.generated';

export type Api = Client<paths>;
export type Schemas = components['schemas'];
export type RecordKind = Schemas['ActivityEntry']['refKind'];
export type Role = Schemas['InviteCreation']['roles'][number];
