import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

export const REGISTRY_KEY = 'ab+cd/ef==';

const STATES = { '01': '계속사업자', '02': '휴업자', '03': '폐업자' };

function replyFor(bizNo, code) {
  const business = code
    ? { b_stt: STATES[code], b_stt_cd: code, tax_type: '부가가치세 일반과세자', tax_type_cd: '01' }
    : { b_stt: '', b_stt_cd: '', tax_type: '국세청에 등록되지 않은 사업자등록번호입니다.', tax_type_cd: '' };
  return {
    status_code: 'OK',
    request_cnt: 1,
    ...(code && { match_cnt: 1 }),
    data: [{ b_no: bizNo, ...business }],
  };
}

/**
 * Answers as the National Tax Service documents. `answers` maps a number to its status code, to an HTTP error,
 * or to 'silence'; any other number trades.
 */
export async function startLocalRegistry() {
  const answers = new Map();
  const asked = [];
  const server = createServer(async (request, response) => {
    const send = (status, body) =>
      response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
    if (new URL(request.url, 'http://registry').searchParams.get('serviceKey') !== REGISTRY_KEY) {
      return send(401, { code: -4, msg: '등록되지 않은 인증키 입니다.' });
    }
    const [bizNo] = (await json(request)).b_no;
    if (request.method !== 'POST' || !/^\d{10}$/.test(bizNo))
      return send(411, { status_code: 'REQUEST_DATA_MALFORMED' });
    asked.push(bizNo);
    const answer = answers.get(bizNo) ?? '01';
    if (typeof answer === 'number') return send(answer, { status_code: 'INTERNAL_ERROR' });
    if (answer !== 'silence') send(200, replyFor(bizNo, answer));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}/api/nts-businessman/v1/status`,
    answers,
    asked,
    stop: () => server.close().closeAllConnections(),
  };
}
