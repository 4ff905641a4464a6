import axios, { type AxiosAdapter, type AxiosError } from 'axios';
import { ApiError } from './ApiError';
import type {
  Method,
  Option,
  PathParameters,
  QueryParameters,
  RequestBody,
  ResponseBody,
  Route,
} from './routes';
import type { Problem } from './schema';

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 90_000;

export interface ApiClientOptions {
  baseUrl: string;
  /** Replaces the network. */
  adapter?: AxiosAdapter;
  token?: string;
  /** The server refuses a request once the caller has left this household. */
  householdId?: string;
  /** Observes every error before the request rejects with it. */
  onError?: (error: ApiError) => void;
}

interface TransportOptions {
  signal?: AbortSignal;
  /** Required for a route that returns an image. */
  responseType?: 'arraybuffer';
}

type RequestOptions<M extends Method, R extends Route<M>> = TransportOptions &
  Option<'path', PathParameters<M, R>> &
  Option<'query', QueryParameters<M, R>> &
  Option<'body', RequestBody<M, R>>;

type OptionsArgument<Options> = object extends Options
  ? [options?: Options]
  : [options: Options];

interface UntypedOptions extends TransportOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: object;
}

export type ApiClient = ReturnType<typeof createApiClient>;

/** Returns a client whose routes, parameters and bodies are typed by openapi.yaml. Its credentials never change. */
export function createApiClient({
  baseUrl,
  adapter,
  token,
  householdId,
  onError,
}: ApiClientOptions) {
  const http = axios.create({
    baseURL: baseUrl,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    headers: {
      Authorization: token && `Bearer ${token}`,
      'Larderly-Household': householdId,
    },
    transitional: { clarifyTimeoutError: true },
  });

  function createMethod<M extends Method>(method: M) {
    return async <R extends Route<M>>(
      route: R,
      ...[options]: OptionsArgument<RequestOptions<M, R>>
    ): Promise<ResponseBody<M, R>> => {
      const { path, query, body, ...transportOptions } = (options ??
        {}) as UntypedOptions;
      try {
        const response = await http.request({
          method,
          url: expandRoute(route, path),
          params: query,
          data: body,
          ...transportOptions,
          ...(body instanceof FormData && {
            timeout: UPLOAD_TIMEOUT_MS,
            headers: { 'Content-Type': 'multipart/form-data' },
          }),
        });
        return response.data;
      } catch (error) {
        if (!axios.isAxiosError<Partial<Problem>>(error)) {
          throw error;
        }
        const apiError = convertAxiosError(error);
        onError?.(apiError);
        throw apiError;
      }
    };
  }

  return {
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
    /** Makes an `imageUrl` from a response absolute. */
    resolveUrl: (relativeUrl: string) => baseUrl + relativeUrl,
  };
}

function expandRoute(route: string, path: UntypedOptions['path'] = {}): string {
  return route.replace(/{(\w+)}/g, (_placeholder, name: string) =>
    encodeURIComponent(String(path[name])),
  );
}

function convertAxiosError(error: AxiosError<Partial<Problem>>): ApiError {
  if (!error.response) {
    const code = error.code === 'ETIMEDOUT' ? 'timeout' : 'network';
    return new ApiError(code, error.message);
  }
  const problem = error.response.data;
  // A response with no problem code comes from a proxy and says nothing about the request.
  return new ApiError(
    problem?.code ?? 'unavailable',
    problem?.detail ?? error.message,
  );
}
