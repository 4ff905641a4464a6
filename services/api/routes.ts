import type { paths } from './schema';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The routes of openapi.yaml that accept method `M`. */
export type Route<M extends Method> = {
  [R in keyof paths]: paths[R][M] extends undefined ? never : R;
}[keyof paths];

type Operation<M extends Method, R extends Route<M>> = paths[R][M];

export type PathParameters<M extends Method, R extends Route<M>> =
  Operation<M, R> extends { parameters: { path: infer Path } }
    ? Path
    : undefined;

export type QueryParameters<M extends Method, R extends Route<M>> =
  Operation<M, R> extends { parameters: { query: infer Query } }
    ? Query
    : Operation<M, R> extends { parameters: { query?: infer Query } }
      ? Query | undefined
      : undefined;

export type RequestBody<M extends Method, R extends Route<M>> =
  Operation<M, R> extends { requestBody?: undefined }
    ? undefined
    : Operation<M, R> extends {
          requestBody?: { content: { 'application/json': infer Body } };
        }
      ? Body
      : FormData;

export type ResponseBody<M extends Method, R extends Route<M>> =
  Operation<M, R> extends { responses: { 200: { content: infer Content } } }
    ? Content extends { 'application/json': infer Body }
      ? Body
      : ArrayBuffer
    : void;

/** An object with property `Name`, which is optional when `Value` accepts undefined. */
export type Option<Name extends string, Value> = undefined extends Value
  ? Partial<Record<Name, Value>>
  : Record<Name, Value>;
