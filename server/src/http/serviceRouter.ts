import { ApiError } from '@inyeon/contract';
import { describeApi } from './openapi';
import { asAnyone } from './procedures';

let description: Promise<object> | undefined;

export const serviceRouter = {
  service: {
    health: asAnyone.service.health.handler(async ({ context: { db } }) => {
      await db.$client.query('select').catch(() => Promise.reject(new ApiError('unavailable')));
      return { service: 'inyeon' as const };
    }),
    openapi: asAnyone.service.openapi.handler(async () => ({ ...(await (description ??= describeApi())) })),
  },
};
