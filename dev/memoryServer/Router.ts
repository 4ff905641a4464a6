import {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import { ApiError } from '../../services/api';
import type {
  Method,
  PathParameters,
  QueryParameters,
  RequestBody,
  ResponseBody,
  Route,
} from '../../services/api/routes';

export interface RouteRequest<M extends Method, R extends Route<M>> {
  path: PathParameters<M, R>;
  query: NonNullable<QueryParameters<M, R>>;
  body: RequestBody<M, R>;
  token?: string;
  householdId?: string;
}

/** Throw an ApiError to answer with its code; `network` and `timeout` give no response. `next` runs the handler that this one replaced. */
export type RouteHandler<M extends Method, R extends Route<M>> = (
  request: RouteRequest<M, R>,
  next: () => Promise<ResponseBody<M, R>>,
) => ResponseBody<M, R> | Promise<ResponseBody<M, R>>;

export interface RecordedRequest {
  method: string;
  route: string;
  path: Record<string, string>;
  query: object;
  body: unknown;
  token?: string;
  householdId?: string;
}

interface Registration {
  method: string;
  route: string;
  pattern: RegExp;
  handle(request: RecordedRequest, next: () => Promise<unknown>): unknown;
}

/** Dispatches axios requests to handlers that are typed by openapi.yaml. */
export class Router {
  private readonly requests: RecordedRequest[] = [];
  private registrations: Registration[] = [];

  /** `authorize` runs before every handler, and throws to refuse the request. */
  constructor(private readonly authorize: (request: RecordedRequest) => void) {}

  /** Handles a route in place of its earlier handler, until the returned function is called. */
  on<M extends Method, R extends Route<M>>(
    method: M,
    route: R,
    handler: RouteHandler<M, R>,
  ): () => void {
    const registration = {
      method,
      route,
      pattern: new RegExp(`^${route.replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`),
      handle: handler as unknown as Registration['handle'],
    };
    this.registrations.unshift(registration);
    return () => {
      this.registrations = this.registrations.filter(
        other => other !== registration,
      );
    };
  }

  /** Fails a route with `code` until the returned function is called. */
  fail<M extends Method>(
    method: M,
    route: Route<M>,
    code: ApiError['code'],
  ): () => void {
    return this.on(method, route, () => {
      throw new ApiError(code, `${method} ${route} was set to fail`);
    });
  }

  /** Returns the requests that a route has received, oldest first. */
  listRequests<M extends Method, R extends Route<M>>(method: M, route: R) {
    return this.requests.filter(
      request => request.method === method && request.route === route,
    ) as unknown as RouteRequest<M, R>[];
  }

  readonly adapter: AxiosAdapter = async config => {
    try {
      const data = await this.dispatch(config);
      // Serialising keeps the app from sharing objects with the server.
      const isJson = !(data instanceof ArrayBuffer);
      return buildResponse(config, 200, isJson ? JSON.stringify(data) : data);
    } catch (error) {
      throw error instanceof ApiError ? convertApiError(error, config) : error;
    }
  };

  private async dispatch(config: InternalAxiosRequestConfig): Promise<unknown> {
    const { method, url = '', params, data, headers } = config;
    const matches = this.registrations.filter(
      registration =>
        registration.method === method && registration.pattern.test(url),
    );
    const [first] = matches;
    if (!first) {
      throw new Error(`The memory server has no handler for ${method} ${url}`);
    }
    const request: RecordedRequest = {
      method: first.method,
      route: first.route,
      path: { ...first.pattern.exec(url)?.groups },
      query: params ?? {},
      body: typeof data === 'string' ? JSON.parse(data) : data,
      token: headers.get('Authorization')?.toString().replace('Bearer ', ''),
      householdId: headers.get('Larderly-Household')?.toString(),
    };
    this.requests.push(request);
    this.authorize(request);
    const runHandler = async (index: number): Promise<unknown> =>
      matches[index]?.handle(request, () => runHandler(index + 1));
    return runHandler(0);
  }
}

function buildResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  data: unknown,
): AxiosResponse {
  return { config, status, statusText: '', headers: {}, data };
}

function convertApiError(
  { code, message }: ApiError,
  config: InternalAxiosRequestConfig,
): AxiosError {
  if (code === 'network' || code === 'timeout') {
    const axiosCode = code === 'timeout' ? 'ETIMEDOUT' : 'ERR_NETWORK';
    return new AxiosError(message, axiosCode, config);
  }
  // The app reads the problem code and never the status.
  const response = buildResponse(config, 400, { code, detail: message });
  return new AxiosError(message, 'ERR_BAD_REQUEST', config, null, response);
}
