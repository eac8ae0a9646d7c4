import type { components, paths } from './api.generated';

/** The server's schemas by name, as in `Schemas['Me']`. */
export type Schemas = components['schemas'];

/** The query parameters of a GET route, as in `QueryParams<'/orders'>`. */
export type QueryParams<Path extends keyof paths> = paths[Path] extends {
  get: { parameters: { query?: infer Params } };
}
  ? NonNullable<Params>
  : never;

/** The envelope of every cursor-paged list. */
export interface CursorPage<Item> {
  results: Item[];
  nextCursor: string | null;
}

export type Me = Schemas['Me'];
export type Resource = Schemas['Resource'];
export type Notification = Schemas['Notification'];
