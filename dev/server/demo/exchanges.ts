import { joinDemo } from './staff';
import type { Demo } from './staff';

const OUTSIDERS = [
  {
    name: '표은재',
    phone: '+821000000021',
    title: '대표',
    company: { bizNo: '2208100210', name: '(주)여울목유통' },
  },
  {
    name: '길하람',
    phone: '+821000000022',
    title: '실장',
    company: { bizNo: '2208100224', name: '모도리스튜디오' },
  },
];

/** Two users of other companies who can be found, the first of whom has asked the admin for an exchange. */
export async function seedExchanges({ db, url, staff: { admin } }: Demo): Promise<void> {
  await admin.api.myCard.edit({
    title: '부장',
    email: 'haneul.kim@nuribom.example.com',
    address: '서울시 중구 예시로 7, 9층',
    publicSearchable: true,
  });
  for (const outsider of OUTSIDERS) {
    const { api } = await joinDemo(db, url, outsider, outsider.company);
    await api.myCard.edit({ title: outsider.title, publicSearchable: true });
    if (outsider === OUTSIDERS[0]) await api.exchanges.create({ toUserId: admin.id });
  }
}
