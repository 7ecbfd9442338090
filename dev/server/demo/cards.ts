import type { Card, ShareScope } from '@inyeon/contract';
import { cards } from '@inyeon/server/cards/tables';
import { daysAgo } from '@inyeon/server/db/queries';
import { eq } from 'drizzle-orm';
import { CUSTOMERS, cycle } from './customers';
import type { Customer } from './customers';
import { drawCard } from './drawCard';
import type { Demo } from './staff';

const OWNERS = [
  'admin',
  'admin',
  'buyer',
  'seller',
  'juniorSeller',
  'buyingLead',
  'salesLead',
  'juniorBuyer',
  'seller',
] as const;
const SCOPES: ShareScope[] = ['team', 'team', 'private', 'company', 'team', 'lead', 'company', 'custom'];
const TAGS = [['전시회'], [], ['입찰'], ['협력사'], [], ['신규 고객', '전시회'], ['신규 고객']];
const MEMOS = [
  '소재 전시회에서 만남. 다음 달 초 샘플 발송.',
  null,
  '견적은 분기 말에 다시 요청하기로 함.',
  null,
  null,
  '오전 통화를 선호하심.',
];

async function saveCard({ db, staff }: Demo, customer: Customer, index: number): Promise<Card> {
  const owner = staff[cycle(OWNERS, index)];
  const shareScope = cycle(SCOPES, index);
  const { imageKey } = await owner.upload<{ imageKey: string }>('/media', {
    file: await drawCard(customer, index),
  });
  const card = await owner.api.cards.create({
    ...customer,
    imageKey,
    source: 'camera',
    shareScope,
    sharedWith: shareScope === 'custom' ? [staff.admin.id, staff.buyer.id] : [],
    tags: cycle(TAGS, index),
    memo: cycle(MEMOS, index),
  });
  const savedAt = daysAgo(Math.floor(index ** 1.35));
  await db.update(cards).set({ createdAt: savedAt, updatedAt: savedAt }).where(eq(cards.id, card.id));
  return card;
}

export async function seedCards(demo: Demo): Promise<void> {
  const [ofTheAdmin] = await Promise.all(CUSTOMERS.map((customer, index) => saveCard(demo, customer, index)));
  if (ofTheAdmin) await demo.staff.buyer.api.shareRequests.create({ id: ofTheAdmin.id });
}
