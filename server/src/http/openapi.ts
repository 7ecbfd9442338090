import { API_PATH, ErrorBody, accessOf, fileRoutes, listRoutes, routes } from '@inyeon/contract';
import { OpenAPIGenerator } from '@orpc/openapi';
import type { OpenAPI } from '@orpc/openapi';
import { ZodToJsonSchemaConverter } from '@orpc/zod/zod4';
import manifest from '../../package.json' with { type: 'json' };

const REFUSAL = {
  description: 'A refusal',
  content: { 'application/json': { schema: { $ref: '#/components/schemas/Error' } } },
};

export async function describeApi(): Promise<OpenAPI.Document> {
  const table = { ...routes, files: fileRoutes };
  const document = await new OpenAPIGenerator({
    schemaConverters: [new ZodToJsonSchemaConverter()],
  }).generate(table, {
    info: { title: 'Inyeon', version: manifest.version },
    servers: [{ url: API_PATH }],
    commonSchemas: { Error: { schema: ErrorBody } },
    components: {
      securitySchemes: {
        session: { type: 'http', scheme: 'bearer' },
        apiKey: { type: 'http', scheme: 'bearer' },
      },
    },
  });

  for (const route of listRoutes(table)) {
    const { method = '', path = '' } = route['~orpc'].route;
    const operation = document.paths?.[path]?.[method.toLowerCase() as 'get'];
    if (!operation) continue;
    const access = accessOf(route);
    Object.assign(operation, {
      description: `Access: ${access}.`,
      security: access === 'anyone' ? [] : [{ [access === 'apiKey' ? 'apiKey' : 'session']: [] }],
      responses: { ...operation.responses, default: REFUSAL },
    });
  }
  return document;
}
