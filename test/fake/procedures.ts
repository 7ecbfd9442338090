import { ApiError, USER_HEADER, accessOf, fileRoutes, routes } from '@inyeon/contract';
import type { Access } from '@inyeon/contract';
import { implement } from '@orpc/server';
import type { World } from './world';

function admit({ token, me: { user } }: World, headers: Headers, access: Access) {
  if (access === 'anyone') return;
  if (headers.get('authorization') !== `Bearer ${token}`) throw new ApiError('unauthenticated');
  if (access === 'verified') return;
  if (user?.status === 'suspended') throw new ApiError('suspended');
  if (access === 'unsuspended') return;
  if (user?.status !== 'active') throw new ApiError('not_approved');
  if ((headers.get(USER_HEADER) ?? user.id) !== user.id) throw new ApiError('user_changed');
}

/** The contract checks each input and output, so the fake cannot drift from the real routes' shapes. */
export const serve = implement({ ...routes, ...fileRoutes })
  .$context<{ world: World; headers: Headers }>()
  .use(({ context, procedure, next }) => {
    admit(context.world, context.headers, accessOf(procedure));
    return next();
  });
