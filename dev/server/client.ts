import { API_PATH, ApiError, routes } from '@inyeon/contract';
import { createORPCClient } from '@orpc/client';
import type { ContractRouterClient } from '@orpc/contract';
import { OpenAPILink } from '@orpc/openapi-client/fetch';

export interface Client {
  /** The JSON routes, typed. A refusal rejects with an ApiError. */
  api: ContractRouterClient<typeof routes>;
  /** A plain request to a path under /api. */
  request(path: string, init?: RequestInit): Promise<Response>;
  /** Posts a multipart form and gives the reply's body. A refusal rejects with an ApiError. */
  upload<Reply>(path: string, fields: Record<string, string | File>): Promise<Reply>;
}

/** Calls a server over HTTP with a bearer token, or as nobody. */
export function connect(url: string, token?: string): Client {
  const headers: Record<string, string> = token ? { authorization: `Bearer ${token}` } : {};
  const link = new OpenAPILink(routes, {
    url: url + API_PATH,
    headers,
    customErrorResponseBodyDecoder: ApiError.fromBody,
  });
  const request: Client['request'] = (path, init) =>
    fetch(url + API_PATH + path, { ...init, headers: { ...headers, ...init?.headers } });

  return {
    api: createORPCClient(link),
    request,
    async upload(path, fields) {
      const body = new FormData();
      for (const [name, value] of Object.entries(fields)) body.append(name, value);
      const response = await request(path, { method: 'POST', body });
      if (!response.ok) throw ApiError.fromBody(await response.json());
      return response.json();
    },
  };
}
