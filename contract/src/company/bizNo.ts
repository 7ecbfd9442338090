const WEIGHTS = [1, 3, 7, 1, 3, 7, 1, 3, 5, 1];

/** The ten digits of a business registration number however it was typed, or null if it cannot be one. */
export function parseBizNo(text: string): string | null {
  const digits = text.normalize('NFKC').replace(/[\s.·\u2212\p{Pd}\p{Cf}]/gu, '');
  if (!/^\d{10}$/.test(digits) || Number(digits) === 0) return null;
  const weighted = WEIGHTS.reduce((sum, weight, place) => sum + weight * Number(digits[place]), 0);
  const carry = Math.floor(Number(digits[8]) / 2);
  return (weighted + carry) % 10 === 0 ? digits : null;
}

/** Groups a whole or half-typed number as 123-45-67890. */
export function formatBizNo(text: string): string {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  return [digits.slice(0, 3), digits.slice(3, 5), digits.slice(5)].filter(Boolean).join('-');
}
