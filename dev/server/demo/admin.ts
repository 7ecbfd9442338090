import { mediaPath } from '@inyeon/contract';
import sharp from 'sharp';
import { joinDemo } from './staff';
import type { Demo, DemoPerson } from './staff';

const LOGO = `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256" viewBox="0 0 40 40">
  <rect width="40" height="40" fill="#3b2f5a"/><path d="M11 22a9 9 0 0 1 18 0z" fill="#f3dfdd"/>
  <path d="M9 26h22M13 30h14" stroke="#fff" stroke-width="1.6"/></svg>`;

const HARBOUR = `<svg xmlns="http://www.w3.org/2000/svg" width="1440" height="360" viewBox="0 0 360 90">
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#c9c2e2"/><stop offset="1" stop-color="#fbd9c4"/></linearGradient>
  <rect width="360" height="66" fill="url(#sky)"/><circle cx="250" cy="62" r="24" fill="#fff6e6"/>
  <rect y="66" width="360" height="24" fill="#7d72a3"/><path d="M228 71h44M236 77h28M244 83h12" stroke="#fbe6d4" stroke-width="1.5"/>
  <path d="M52 60h104l-8 10H57zM58 42h11v18H58zM62 36h3v6h-3z" fill="#3b2f5a"/>
  <path d="M74 56h70M74 49h52M92 42h34" stroke="#83537d" stroke-width="6" stroke-dasharray="16 2"/></svg>`;

const INTRODUCTION = `누리봄물산은 2009년 인천에서 시작한 산업 소재 전문 상사입니다.

친환경 포장재와 건축 자재를 국내 제조사 120곳에 공급하고, 견적부터 통관과 납품까지 한 담당자가 맡습니다.

문의: hello@nuribom.example`;

async function uploadDrawing(admin: DemoPerson, svg: string): Promise<string> {
  const file = new File([new Uint8Array(await sharp(Buffer.from(svg)).png().toBuffer())], 'drawing.png');
  return mediaPath((await admin.upload<{ key: string }>('/media', { file })).key);
}

async function seedDesign(admin: DemoPerson): Promise<void> {
  await admin.api.admin.changeCompany({
    logoUrl: await uploadDrawing(admin, LOGO),
    bgUrl: await uploadDrawing(admin, HARBOUR),
    introText: INTRODUCTION,
  });
  for (const service of ['intro', 'myCard', 'notice', 'report'] as const)
    await admin.api.addOns.create({ service });
  await admin.api.addOns.create({ label: '전자결재', webUrl: 'https://example.com/' });
  await admin.api.addOns.create({
    label: '카카오톡',
    deepLink: 'kakaotalk://launch',
    iosStoreUrl: 'https://apps.apple.com/kr/app/id362057947',
    androidStoreUrl: 'https://play.google.com/store/apps/details?id=com.kakao.talk',
  });
}

async function seedComingsAndGoings({ db, url, staff: { admin } }: Demo): Promise<void> {
  await joinDemo(db, url, { name: '강서진', phone: '+821000000031' });
  await joinDemo(db, url, { name: '윤채아', phone: '+821000000032' });

  const leaver = await joinDemo(db, url, { name: '노태민', phone: '+821000000033' });
  await admin.api.users.approve({ ids: [leaver.id] });
  for (const name of ['표은결', '탁시온']) {
    await leaver.api.cards.create({
      name,
      companyName: '(주)너울해운',
      source: 'manual',
      shareScope: 'private',
    });
  }
  await admin.api.users.change({ id: leaver.id, status: 'suspended' });
}

export async function seedAdmin(demo: Demo): Promise<void> {
  const { admin } = demo.staff;
  await seedDesign(admin);
  await seedComingsAndGoings(demo);
  await admin.api.apiKeys.create({ label: '영업 CRM' });
  await admin.api.users.change({ id: admin.id, role: 'hqAdmin' });
  await admin.api.group.createAffiliate({ bizNo: '2208100035', name: '(주)누리봄로지스' });
}
