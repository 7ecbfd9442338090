/** In many typefaces these pairs have one shape, so only the word around them tells which is printed. */
const BY_CONTEXT: [RegExp, string][] = [
  [/(?<=[a-z])0(?!\d)/g, 'o'],
  [/(?<=[A-Z]{2}|\bC)0(?!\d)|(?<=[A-Z])0(?=[A-Z]{2})|^0(?=[A-Za-z]{3})/g, 'O'],
  [/(?<=\b\d{2,})O(?![A-Za-z])/g, '0'],
  [/(?<=[가-힣])\/(?=T[가-힣]{2})/g, 'I'],
  [/(?<=[A-Za-z])I(?=[a-mo-z])/g, 'l'],
  [/(?<=[A-Z]{2})l(?![a-z])|(?<![a-z])l(?=[A-Z])/g, 'I'],
  [/(?<=[Ss]tra)B(?=e)/g, 'ß'],
];
/** Letters whose capital differs only in size, where capitals stand beside them. */
const SMALL_CAPITAL = /^[cosvwz](?=[A-Z]+$)|(?<=^[A-Z]{2})o$/g;
/** An internet address may mix letters and digits in any way. */
const ADDRESS = /www|:\/\/|\w\.(com|net|org|kr|io)\b/i;

/** Swaps characters one for one, so the text keeps its length. */
export function settleLookalikes(text: string): string {
  if (text.includes('@')) return text;
  return text.replace(/\S+/g, (word) =>
    ADDRESS.test(word)
      ? word
      : BY_CONTEXT.reduce(
          (settled, [pattern, character]) => settled.replace(pattern, character),
          word.replace(SMALL_CAPITAL, (letter) => letter.toUpperCase()),
        ),
  );
}
