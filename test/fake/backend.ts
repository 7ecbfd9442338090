import { API_PATH, ApiError } from '@inyeon/contract';
import { OpenAPIHandler } from '@orpc/openapi/fetch';
import { experimental_ZodSmartCoercionPlugin as CoercionPlugin } from '@orpc/zod/zod4';
import { addOnRoutes } from './addOns';
import { captureRoutes } from './captures';
import { cardRoutes } from './cards';
import { entryRoutes } from './entry';
import { answerWithFault } from './faults';
import type { Fault } from './faults';
import { groupwareRoutes } from './groupware';
import { createWorld } from './world';

const handler = new OpenAPIHandler(
  { entryRoutes, addOnRoutes, captureRoutes, cardRoutes, groupwareRoutes },
  {
    plugins: [new CoercionPlugin()],
    customErrorResponseBodyEncoder: (error) =>
      (error instanceof ApiError
        ? error
        : new ApiError(error.status < 500 ? 'invalid_input' : 'internal', {
            message: String(error.cause ?? error),
          })
      ).toBody(),
  },
);

/** The API in memory, for one member of one company. A route that no area's file serves answers 404. */
export function createFakeBackend() {
  const world = createWorld();
  const requests: string[] = [];
  let faults: { fault: Fault; on: string; times: number }[] = [];

  async function serve(request: Request) {
    const context = { world, headers: request.headers };
    const { response } = await handler.handle(request, { prefix: API_PATH, context });
    return response ?? Response.json(new ApiError('not_found').toBody(), { status: 404 });
  }

  return {
    world,
    /** Every request so far, as "POST /captures". */
    requests,
    /** Stands in for the global `fetch`. */
    fetch(input: Request | URL | string, init?: RequestInit) {
      const request = new Request(input, init);
      const line = `${request.method} ${new URL(request.url).pathname.slice(API_PATH.length)}`;
      requests.push(line);
      const due = faults.find(({ on, times }) => times > 0 && line.startsWith(on));
      if (!due) return serve(request);
      due.times--;
      return answerWithFault(due.fault, request, () => serve(request));
    },
    /** Fails the requests that start with `on`, such as "POST /cards", so many times or until `recover`. */
    fail(fault: Fault, { on = '', times = Infinity } = {}) {
      faults.push({ fault, on, times });
    },
    recover() {
      faults = [];
    },
  };
}

export type FakeBackend = ReturnType<typeof createFakeBackend>;
