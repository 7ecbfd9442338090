import type { BoardKind, MediaFile, NewPost } from '@inyeon/contract';
import type { Demo, DemoPerson } from './staff';

const FORMS = [
  ['인사', '휴가 신청서.csv', '성명,소속,시작일,종료일,사유'],
  ['인사', '경력 증명 신청서.csv', '성명,소속,용도,제출처'],
  ['경비', '지출 결의서.csv', '일자,항목,금액,비고'],
  ['영업', '견적서.csv', '품목,수량,단가,합계'],
] as const;

// The byte-order mark makes a spreadsheet read the text as UTF-8.
const uploadTable = (person: DemoPerson, name: string, rows: string): Promise<MediaFile> =>
  person.upload('/media', { file: new File([`\uFEFF${rows}\r\n`], name) });

export async function seedGroupware({ staff }: Demo): Promise<void> {
  const { admin, salesLead, seller, juniorSeller, buyingLead, buyer } = staff;
  const everyone = Object.values(staff);
  const { items: boards } = await admin.api.boards.list();

  async function post(
    author: DemoPerson,
    kind: BoardKind,
    to: DemoPerson[],
    content: Pick<NewPost, 'title'> & Partial<NewPost>,
  ): Promise<string> {
    const boardId = boards.find((board) => board.kind === kind)?.id ?? '';
    return (await author.api.posts.create({ ...content, boardId, recipientIds: to.map(({ id }) => id) })).id;
  }

  for (const [folder, name, header] of FORMS)
    await admin.api.forms.create({ folder, key: (await uploadTable(admin, name, header)).key });

  await post(buyingLead, 'family', everyone, {
    title: '송지우 님의 결혼을 축하해 주세요',
    body: '다음 달 둘째 토요일 낮 12시, 예시컨벤션 3층입니다.',
  });
  const suggestion = await post(buyer, 'anonymous', everyone, {
    title: '금요일 오후 회의를 줄이면 어떨까요',
    body: '주간 마감과 겹쳐서 집중하기 어렵습니다.',
  });
  await seller.api.comments.create({
    postId: suggestion,
    body: '같은 생각이에요. 목요일 오전이 좋겠습니다.',
  });
  await post(salesLead, 'minutes', [admin, seller, juniorSeller], {
    title: '영업1팀 주간 회의록',
    body: '1. 전시회 후속 연락은 이번 주 안에\n2. 샘플 발송 일정 확정',
  });
  await post(juniorSeller, 'report', [admin, salesLead], {
    title: '소재 전시회 참관 보고',
    body: '이틀 동안 열두 곳과 상담했고, 세 곳이 견적을 요청했습니다.',
    attachmentKeys: [
      (await uploadTable(juniorSeller, '상담 목록.csv', '회사,요청\r\n(주)가람솔테크,샘플')).key,
    ],
  });

  const { items: own } = await seller.api.cards.list({ ownerId: seller.id, limit: 1 });
  const request = await post(seller, 'coop', [admin, buyingLead], {
    title: '거래처 견적서 검토 부탁드립니다',
    body: '담당자 명함을 함께 보냅니다. 금요일까지 의견 주세요.',
    cardIds: own.map(({ id }) => id),
  });
  await buyingLead.api.comments.create({ postId: request, body: '내일 오전까지 단가를 확인해 드릴게요.' });
  await post(salesLead, 'notice', everyone, {
    title: '이번 분기 거래처 방문 일정 안내',
    body: '방문 전날까지 담당자 명함을 팀에 공유해 주세요.',
  });
}
