import { anyOf, words } from './words';

export const COMMONEST_MAIL_HOSTS = words('naver.com gmail.com hanmail.net daum.net');

/** Anyone can have an address here, so it says nothing of the company. */
export const PUBLIC_MAIL_HOSTS = words(`
  ${COMMONEST_MAIL_HOSTS.join(' ')} nate.com kakao.com hotmail.com outlook.com icloud.com me.com live.com msn.com
  yahoo.com yahoo.co.kr yahoo.co.jp korea.com korea.kr empas.com empal.com paran.com chol.com dreamwiz.com lycos.co.kr
  hanmir.com unitel.co.kr hitel.net kornet.net freechal.com aol.com gmx.de web.de proton.me qq.com 163.com 126.com
  mail.com email.com ymail.com
`);

export const SOCIAL_HOSTS = words(`
  instagram.com facebook.com youtube.com linkedin.com twitter.com x.com github.com tistory.com band.us t.me
`);

export const TOP_LEVEL_DOMAIN = anyOf(`
  com net org edu gov mil int biz info io ai co me tv cc app dev xyz shop store site online tech studio design cloud agency
  law art team group global company world life kr jp cn tw hk sg my th vn id ph in ae au nz uk ie de at ch fr be nl it es pt
  se no dk fi pl cz ru tr eu us ca mx br za asia so im ly gg
`);
