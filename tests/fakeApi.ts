import type { ValidationIssue } from '@/services/api/errors';
import type { paths } from '@/services/api/schema';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type Route<M extends Method> = {
  [Path in keyof paths]: paths[Path][M] extends { responses: unknown } ? Path : never;
}[keyof paths];
type JsonContent<Body> = { content: { 'application/json': Body } };
type ResponseBody<Operation> = Operation extends {
  responses: { 200: JsonContent<infer Body> } | { 201: JsonContent<infer Body> };
}
  ? Body
  : null;
type RequestBody<Operation> = Operation extends { requestBody?: JsonContent<infer Body> }
  ? Body
  : unknown;

type RecordedRequest<Body = unknown> = {
  body: Body;
  headers: Headers;
  pathParams: Record<string, string>;
  query: Record<string, string>;
};
type Responder<Operation> = (
  request: RecordedRequest<RequestBody<Operation>>,
) => ResponseBody<Operation> | Response | Promise<ResponseBody<Operation> | Response>;
type Handler = { method: Method; route: string; respond: (request: never) => unknown };

let handlers: Handler[] = [];
let requests: (RecordedRequest & { method: Method; route: string })[] = [];

export function createErrorResponse(status: number, code: string): Response {
  return Response.json({ code, detail: code }, { status });
}

export function createValidationResponse(
  field: string,
  type: string,
  ctx?: ValidationIssue['ctx'],
): Response {
  return Response.json({ detail: [{ type, loc: ['body', field], ctx }] }, { status: 422 });
}

function matchRoute(route: string, pathname: string): RegExpMatchArray | null {
  return pathname.match(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
}

async function handleRequest(request: Request): Promise<Response> {
  const url = new URL(request.url);
  const candidates = handlers.filter(
    ({ method, route }) =>
      method === request.method.toLowerCase() && matchRoute(route, url.pathname),
  );
  const handler = candidates.find(({ route }) => route === url.pathname) ?? candidates[0];
  if (!handler) return createErrorResponse(404, 'not_found');

  const isJson = request.headers.get('Content-Type') === 'application/json';
  const recordedRequest: RecordedRequest = {
    body: isJson ? JSON.parse(await request.text()) : undefined,
    headers: request.headers,
    pathParams: { ...matchRoute(handler.route, url.pathname)?.groups },
    query: Object.fromEntries(url.searchParams),
  };
  requests.push({ ...recordedRequest, method: handler.method, route: handler.route });

  const result = await handler.respond(recordedRequest as never);
  if (result instanceof Response) return result;
  return result === null ? new Response(null, { status: 204 }) : Response.json(result);
}

/** Replaces `fetch`. The newest handler of a route wins, and a route without one answers 404. */
export const fakeApi = {
  /** `response` is a body (null for 204), or a function that returns a body or a Response. */
  on<M extends Method, Path extends Route<M>>(
    method: M,
    route: Path,
    response: ResponseBody<paths[Path][M]> | Responder<paths[Path][M]>,
  ): void {
    const respond = typeof response === 'function' ? response : () => response;
    handlers.unshift({ method, route, respond: respond as Handler['respond'] });
  },

  fail<M extends Method>(method: M, route: Route<M>, status = 500, code = 'unknown'): void {
    handlers.unshift({ method, route, respond: () => createErrorResponse(status, code) });
  },

  /** Makes `fetch` reject, as it does when the server cannot be reached. */
  disconnect<M extends Method>(method: M, route: Route<M>): void {
    const respond = (): Promise<never> => Promise.reject(new TypeError('Network request failed'));
    handlers.unshift({ method, route, respond });
  },

  getRequests<M extends Method, Path extends Route<M>>(
    method: M,
    route: Path,
  ): RecordedRequest<RequestBody<paths[Path][M]>>[] {
    const matches: RecordedRequest[] = requests.filter(
      (request) => request.method === method && request.route === route,
    );
    return matches as RecordedRequest<RequestBody<paths[Path][M]>>[];
  },

  reset(): void {
    handlers = [];
    requests = [];
    globalThis.fetch = handleRequest as typeof fetch;
  },
};
