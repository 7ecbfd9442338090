const GROUPED = new Intl.NumberFormat('en');

/** 2,306 in both languages. */
export const formatCount = (count: number): string => GROUPED.format(count);
