import type { Role } from '@inyeon/contract';
import type { Database } from '@inyeon/server/db/database';
import { openSession } from '@inyeon/server/entry/sessions';
import { connect } from '../client';
import type { Client } from '../client';

export const DEMO_COMPANY = { bizNo: '2208100001', name: '(주)누리봄물산' };

interface Login {
  name: string;
  phone: string;
  role: Role;
  team: string | null;
}

// No subscriber has a number that starts with 010-0.
export const DEMO_STAFF = {
  admin: { name: '김하늘', phone: '+821000000001', role: 'admin', team: '영업1팀' },
  salesLead: { name: '박도윤', phone: '+821000000002', role: 'lead', team: '영업1팀' },
  seller: { name: '이수아', phone: '+821000000003', role: 'member', team: '영업1팀' },
  juniorSeller: { name: '최민준', phone: '+821000000004', role: 'member', team: '영업1팀' },
  buyingLead: { name: '정예린', phone: '+821000000005', role: 'lead', team: '구매팀' },
  buyer: { name: '송지우', phone: '+821000000006', role: 'member', team: '구매팀' },
  juniorBuyer: { name: '황보람', phone: '+821000000007', role: 'member', team: '구매팀' },
} satisfies Record<string, Login>;

export type DemoPerson = Client & { id: string; companyId: string };

export interface Demo {
  db: Database;
  url: string;
  staff: Record<keyof typeof DEMO_STAFF, DemoPerson>;
}

/** Signs a person in and asks to join a company; the first one creates it. */
export async function joinDemo(
  db: Database,
  url: string,
  { name, phone }: Pick<Login, 'name' | 'phone'>,
  company = DEMO_COMPANY,
): Promise<DemoPerson> {
  const client = connect(url, (await openSession(db, phone)).token);
  const { user } = await client.api.membership.join({
    name,
    bizNo: company.bizNo,
    companyName: company.name,
  });
  if (!user) throw new Error(`${name} could not join ${company.name}`);
  return { ...client, id: user.id, companyId: user.companyId };
}
