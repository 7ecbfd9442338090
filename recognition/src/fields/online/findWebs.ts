import { correctField } from '@inyeon/contract';
import type { Finding } from '../evidence';
import { type Match, type Piece, type Search, slice, takeAll } from '../layout/pieces';
import { TOP_LEVEL_DOMAIN } from '../vocabulary/domains';
import { WEB_LABEL } from '../vocabulary/labels';
import { closeUpHost, PRINTED_HOST } from './hosts';

const SCHEME = '(?<scheme>ht{1,2}ps?) ?[:;.]? ?(?:[/l1|]{1,3}(?=ww)|/ ?/?) ?';
const WWW = '(?<www>w{3,4}[., ]{0,2}|\\b[wv]{2,5}\\. ?)';
const HOST = `(?<host>${PRINTED_HOST}|[가-힣\\w-]+(?:\\.(?:[a-z]{2,}|한국))+)`;
const PATH = '(?<path>/[\\w./?=&%@~가-힣-]*)?';
const ANNOUNCED = new RegExp(`(?=ht|[wv]{2})(?:${SCHEME})?${WWW}?(?<=[/., wl1|])${HOST}${PATH}`, 'gi');
/** With nothing to announce it, only an exact, lower-case ending tells an address from "Hanbit.Co". */
const BARE = new RegExp(
  `(?<![@\\w.-])(?:[WHwh]\\.)?(?<host>(?:[A-Za-z\\d][\\w-]+\\.)+${TOP_LEVEL_DOMAIN}|[A-Z\\d-]{3,}\\.(?:COM|NET|(?:CO\\.)?KR)|[가-힣]+\\.(?:com|kr|한국))(?![\\w@]|\\.,? ?[Ll]td)${PATH}`,
);
const LABEL_BEFORE = new RegExp(`(?:${WEB_LABEL}|(?<!\\S)\\S)?[ .:)|]*$`, 'i');

function firstWeb(piece: Piece): Match<Finding> | undefined {
  const announced = [...piece.text.matchAll(ANNOUNCED)].find(({ groups }) => groups?.scheme ?? groups?.www);
  const match = announced ?? BARE.exec(piece.text);
  if (!match?.groups) return undefined;

  const { scheme, www, host = '', path = '' } = match.groups;
  const address = `${scheme ? `${scheme.replace(/t+/i, 'tt')}://` : ''}${www ? 'www.' : ''}${closeUpHost(host)}${path}`;
  const { value, corrected, valid } = correctField('web', address);
  const end = match.index + match[0].length;
  const found = { value, corrected, pieces: [slice(piece, match.index, end)], unsure: !valid };
  return { found, start: piece.text.slice(0, match.index).search(LABEL_BEFORE), end };
}

export function findWebs(pieces: Piece[]): Search<Finding> {
  return takeAll(pieces, firstWeb);
}
