import { API_PATH, ApiError, routes } from '@inyeon/contract';
import { createORPCClient } from '@orpc/client';
import type { ContractRouterClient } from '@orpc/contract';
import { OpenAPILink } from '@orpc/openapi-client/fetch';
import { createTanstackQueryUtils } from '@orpc/tanstack-query';
import type { RouterUtils } from '@orpc/tanstack-query';
import { Platform } from 'react-native';
import { createFileCalls } from './fileCalls';
import type { FileCalls } from './fileCalls';
import { attempt } from './line';
import type { Line } from './line';

export type Client = ContractRouterClient<typeof routes>;
export type Api = RouterUtils<Client>;

/** Every call rejects with an `ApiError`, unless its caller cancelled it. */
export interface Connection extends FileCalls {
  client: Client;
  api: Api;
  imageSource(path: string): { uri: string; headers?: Record<string, string> };
}

export function createConnection(line: Line): Connection {
  const { serverUrl, transport, headers } = line;
  const link = new OpenAPILink(routes, {
    url: serverUrl + API_PATH,
    headers,
    customErrorResponseBodyDecoder: ApiError.fromBody,
    interceptors: [({ next, ...call }) => attempt(line, call.signal, (signal) => next({ ...call, signal }))],
    fetch: (request) => transport.fetch(request),
  });
  const client = createORPCClient<Client>(link);
  return {
    ...createFileCalls(line),
    client,
    api: createTanstackQueryUtils(client),
    imageSource: (path) => ({
      uri: `${serverUrl}/${path.replace(/^\//, '')}`,
      ...(Platform.OS !== 'web' && { headers }),
    }),
  };
}
