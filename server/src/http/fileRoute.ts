import { accessOf, fileRoutes } from '@inyeon/contract';
import type { InferContractRouterInputs, InferContractRouterOutputs } from '@orpc/contract';
import { Router } from 'express';
import { z } from 'zod';
import type { UserRow } from '../company/tables';
import type { Services } from '../services';
import { admit, proven } from './admission';
import { withoutBlanks } from './blanks';
import { invalidInput } from './failures';
import type { RequestContext } from './procedures';
import { withUpload } from './upload';
import type { Upload, UploadLimit } from './upload';

type Name = keyof typeof fileRoutes;
type Input<Route extends Name> = z.output<NonNullable<(typeof fileRoutes)[Route]['~orpc']['inputSchema']>>;
type Output<Route extends Name> = InferContractRouterOutputs<typeof fileRoutes>[Route];

export interface FileContext extends RequestContext {
  member: UserRow;
}

type FileHandler = (context: FileContext) => Promise<void>;
export type FileHandlers = Record<Name, FileHandler>;

function parseInput<Parsed>(schema: z.ZodType, input: unknown): Parsed {
  const parsed = schema.safeParse(withoutBlanks(schema, input));
  if (!parsed.success) throw invalidInput(parsed.error.issues);
  return parsed.data as Parsed;
}

function schemasOf(route: Name): { inputSchema: z.ZodObject; outputSchema: z.ZodType } {
  return fileRoutes[route]['~orpc'] as { inputSchema: z.ZodObject; outputSchema: z.ZodType };
}

/** A route whose handler writes a file to the response. */
export function download<Route extends Name>(
  route: Route,
  handle: (context: FileContext, input: Input<Route>) => Promise<void>,
): FileHandler {
  return (context) =>
    handle(
      context,
      parseInput(schemasOf(route).inputSchema, { ...context.request.query, ...context.request.params }),
    );
}

/** A multipart route. Its file is on disk when the handler runs, and is removed unless the handler stores it. */
export function upload<
  Route extends Name,
  Field extends keyof InferContractRouterInputs<typeof fileRoutes>[Route] & string,
>(
  route: Route,
  limit: UploadLimit & { field: Field },
  handle: (context: FileContext, file: Upload, input: Omit<Input<Route>, Field>) => Promise<Output<Route>>,
): FileHandler {
  const { inputSchema, outputSchema } = schemasOf(route);
  const textFields = inputSchema.extend({ [limit.field]: z.undefined().optional() });
  return async (context) => {
    const output = await withUpload(context, limit, (file) =>
      handle(context, file, parseInput(textFields, context.request.body)),
    );
    context.response.json(outputSchema.parse(output));
  };
}

export function serveFileRoutes(services: Services, handlers: FileHandlers): Router {
  const router = Router();
  for (const [name, route] of Object.entries(fileRoutes)) {
    const { method, path = '' } = route['~orpc'].route;
    router[method === 'GET' ? 'get' : 'post'](
      path.replace(/\{(\w+)\}/g, ':$1'),
      async (request, response) => {
        const { member } = await admit(services.db, request, accessOf(route));
        await handlers[name as Name]({ ...services, request, response, member: proven(member) });
      },
    );
  }
  return router;
}
