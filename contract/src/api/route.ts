import { isContractProcedure, oc } from '@orpc/contract';
import type { AnyContractProcedure, AnyContractRouter, HTTPMethod, HTTPPath } from '@orpc/contract';

/**
 * Who may call a route.
 * - `verified`: has proved a phone number, even if suspended.
 * - `unsuspended`: verified and not suspended, with or without a company.
 * - `member`, `admin`, `hqAdmin`: active staff of at least that role.
 */
export type Access = 'anyone' | 'verified' | 'unsuspended' | 'member' | 'admin' | 'hqAdmin' | 'apiKey';

export const API_PATH = '/api';

/** Names the user that the client takes itself for, so that queued work never lands in another company. */
export const USER_HEADER = 'x-inyeon-user';
export const VERSION_HEADER = 'x-inyeon-version';

const base = oc.$meta<{ access?: Access }>({});

export function route(
  access: Access,
  method: HTTPMethod,
  path: HTTPPath,
  summary: string,
): ReturnType<typeof base.route> {
  return base.meta({ access }).route({ method, path, summary });
}

export function accessOf(procedure: AnyContractProcedure): Access {
  const { meta, route: declared } = procedure['~orpc'];
  if (!meta.access) throw new Error(`${declared.path} does not say who may call it`);
  return meta.access as Access;
}

/** Every route of a nested route table. */
export function listRoutes(table: AnyContractRouter): AnyContractProcedure[] {
  return isContractProcedure(table) ? [table] : Object.values(table).flatMap(listRoutes);
}
