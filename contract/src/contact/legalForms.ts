import { plain } from './plainText';

const KOREAN =
  /\( ?[주유사재합자의학복株有] ?\)|(?:주식|유한책임|유한|합자|합명) ?회사|(?:사단|재단|의료|학교|법무|회계|세무|특허|노무|관세|사회복지|농업회사|영농조합) ?법인(?: ?\(유한\))?|(?:사회적 ?)?협동조합|株式[会會]社|有限公司/g;
const LATIN =
  /[ ,](?:(?:co|pte|pty|pvt)[., ]{0,3}ltd|gmbh(?: ?& ?co\.? ?kg)?|sdn\.? ?bhd|inc|incorporated|corp|corporation|(?:private |company )?limited|ltd|p?llc|llp|plc|p\.c|n\.a|jsc|fze|fzco|a\/s|oy|ag|(?<!\d.)kg|ohg|mbb|e\.v|(?:& )?co|s\.a(?:\.s)?|sarl|sas|s\.r\.l|s\.p\.a|[bn]\.v|k\.k)\.?$|co[., ]{1,3}ltd\.?$|^pt\. ?(?=[a-z])/i;

/** A company's name without (주), 주식회사, Co., Ltd. and the like. */
export function withoutLegalForm(companyName: string): string {
  return plain(companyName).replace(KOREAN, ' ').trim().replace(LATIN, '').replace(/,$/, '').trim();
}
