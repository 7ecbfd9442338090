import { randomUUID } from 'node:crypto';
import { ApiError } from '@inyeon/contract';
import type { AddOn, CaptureFailure, CaptureJob, Card, Colleague, Me, Reading } from '@inyeon/contract';

export const now = () => new Date().toISOString();

/** All that the fake knows, as its one signed-in user sees it. Tests read and change it directly. */
export function createWorld() {
  const companyId = randomUUID();
  const team = { id: randomUUID(), companyId, name: '영업1팀', leadUserId: randomUUID() };
  const user = {
    id: randomUUID(),
    teamId: team.id,
    name: '이수아',
    phone: '+821020000001',
    role: 'member',
  } as const;
  const lead = {
    id: team.leadUserId,
    teamId: team.id,
    name: '박도윤',
    phone: '+821020000002',
    role: 'lead',
  } as const;
  const me: Me = {
    phone: user.phone,
    user: { ...user, companyId, status: 'active', points: 0 },
    company: {
      id: companyId,
      bizNo: '1248100998',
      name: '(주)누리봄물산',
      parentId: null,
      logoUrl: null,
      bgUrl: null,
      introText: null,
      pointsPerNewCard: 0,
      createdAt: now(),
    },
    team,
    canSendEmail: false,
  };
  return {
    token: randomUUID() as string,
    /** The last code that was "texted". */
    code: null as string | null,
    me,
    people: [user, lead] as Colleague[],
    teams: [team],
    addOns: [] as AddOn[],
    cards: new Map<string, Card>(),
    captures: new Map<string, CaptureJob>(),
    discardedCaptures: new Set<string>(),
    /** What the next photos are read as. When it is empty, each photo shows a new person. */
    readings: [] as (Partial<Reading> | CaptureFailure)[],
  };
}

export type World = ReturnType<typeof createWorld>;

export function found<Value>(value: Value | null | undefined): Value {
  if (!value) throw new ApiError('not_found');
  return value;
}

export function page<Item>(all: Item[], { cursor, limit }: { cursor?: string; limit: number }) {
  const end = Number(cursor ?? 0) + limit;
  return { items: all.slice(end - limit, end), nextCursor: end < all.length ? String(end) : null };
}
