import { anyOf, words } from './words';

export const COMMON_SURNAMES = '김이박최정강조윤장임한오서신권황안송류전홍고문양손배백허유남노';
export const OTHER_SURNAMES =
  '심하곽성차주우구민나진지엄채원천방공현함변염여추도소석선설마길연위표명기반라왕금옥육인맹제모탁국어은편용예봉경';
export const RARE_SURNAMES =
  '사부가복태목형피두감음빈동온호범좌팽승간상시갈단견당화창계옹순빙종풍엽궁평대매판초필점곡리림로';

export const COMMON_GIVEN_SYLLABLES =
  '민서준지현영수정성진호우은재희경미승상동윤주연원훈석선혜용종태철기규인환식숙순자옥아유하예빈범병창광명대근일형효혁욱한소남문세시도찬섭열웅화란나보다채건린림중익국완균권택운';
export const OTHER_GIVEN_SYLLABLES =
  '덕만봉가강각간갑걸겸결계곤관교구군귀금길난내녀년노녕누늘님단달담돈두득라락람랑래량려련렬령례로록롬롱룡루류륜률름리마매모목무묵바배백별복본봄부분비빛사산삼새샘설섬솔솜송숭슬신실심안애양어언엄업여염엽오온옹왕요울월위율을음응의이임임장전점제조존좌직차천청초총춘충치칠탁판평표풍필학함항해행향허헌협혼홍황회후휘휴흠흥슬든찬탄겨잎름';

/** Baptismal and native names that their syllables would not give away. */
export const WHOLE_GIVEN_NAMES = new Set(
  words(
    '에스더 다니엘 사무엘 마리아 요셉 다윗 이삭 모세 바울 빛나리 한아름 아름다운 한가람 새봄 기쁨 슬아 우람 으뜸 힘찬 한샘 샛별 꽃님 초롱 푸름 푸른',
  ),
);

/** People are called this, and so are posts and businesses. */
export const ALSO_A_NAME = anyOf('Dean Head Foreman Bank Steel Kitchen Flower');

/** Words of a card that would pass for a name by their syllables alone. */
export const NOT_NAMES = new Set(
  words(`
    정성 신선 전문 문의 상담 주문 예약 배달 장소 주소 전화 이메일 본사 공장 지사 지점 정직 신용 신뢰 안전 진심 성실 최고 최선
    한국 현대 기아 신한 우리 하나 국민 한화 서울 인천 강남 강서 강동 서초 성남 안양 안산 원주 전주 진주 경주 경기 강원 제주
    전남 경남 용인 구미 김해 양산 오산 하남 고양 남양주 전국 임대 매매 전세 주식 유한 연구원 연구소 공인 명함 한우 한식 한정식
    양식 일식 중식 정식 이사 인사 경영 지원 홍보 구매 연구 기술 설계 시공 제조 유통 도소매 도매 소매 조경 조명 방수 장식
    진료 안내 오전 오후 주말 주차 연중 성명 이름 선물 임직원 전문의 전문가 한의원 유치원 노인 소상공인 정기 신규 우수 명인 정회원
  `),
);

/** How surnames are spelt in Latin letters where that is not how they sound. */
export const SURNAME_SPELLINGS: Record<string, string> = {
  이: 'lee|rhee|yi|rhie|li',
  박: 'park',
  최: 'choi|choe|chey',
  임: 'lim|rim|yim',
  노: 'roh|ro',
  유: 'ryu|ryoo|lyu|yoo',
  류: 'yoo|yu|you',
  나: 'ra|la',
  오: 'oh',
  안: 'ahn',
  강: 'khang',
  서: 'suh',
  허: 'hur|huh|her',
  계: 'kay',
  곽: 'kwack',
};

export const LATIN_SURNAMES = new Set(
  words(`
    kim lee park choi jung jeong chung kang cho jo yoon yun jang chang lim im han oh seo suh shin kwon hwang ahn an song
    ryu yoo yu jeon jun chun hong ko koh moon yang son sohn bae baek paik heo huh nam noh roh shim sim ha kwak sung seong
    cha joo woo koo ku min na jin ji eom um chae won bang kong hyun ham byun yeom choo do
    tan ng ong wong chan chen wang li zhang liu huang wu lin nguyen tran sato suzuki tanaka takahashi watanabe yamamoto
    singh kumar patel sharma khan smith johnson williams brown jones miller davis wilson taylor anderson thomas martin
    garcia martinez lopez rodriguez muller schmidt schneider fischer weber rossi silva
  `),
);

/** They make a name longer without making it less like one. */
export const NAME_PARTICLES = new Set(words('van von der den de da dos del la al el bin binti thi'));

export const LATIN_GIVEN_NAMES = new Set(
  words(`
    aaron adam alan alex alexander alice amanda amy andrea andreas andrew andy angela ann anna anne anthony antonio ashley
    ben benjamin bill bob brian bruce carlos carol catherine charles charlotte chloe chris christian christina christine
    christopher claire daniel david dennis diana edward elena elizabeth emily emma eric erik frank gary george grace greg
    hannah hans harry helen henry hiroshi ian jack jacob james jan jane jason jay jean jeff jennifer jenny jessica jim joe
    john jonathan jose joseph joshua juan julia julie justin karen kate kelly ken kenji kevin laura linda lisa lucas lucy
    luis marc marco maria marie mark martin mary matt matthew michael michelle mike mohammed nancy nick nicolas nicole
    oliver olivia patrick paul peter philip pierre rachel rebecca richard robert ryan sam samuel sandra sara sarah scott
    sean simon sophia sophie stefan stephanie stephen steve steven susan thomas tim tom tony victor victoria william
    abdullah khalid omar ahmad ahmed ali amit anil barbara brad brandon brett carl caroline colin craig dan dave dean deborah derek donald doug
    douglas dylan ethan fiona fred graham gregory heather hugh jeffrey jeremy jerry jordan katherine keith kenneth kyle larry
    lauren leo liam louis luca luke margaret markus megan melissa muhammad natalie nathan neil nicholas pamela patricia
    rahul raj rajesh raymond roger ronald roy russell sanjay sharon stuart takashi terry timothy todd tyler vincent walter wayne
  `),
);
