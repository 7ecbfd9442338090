const GROUPED = new Intl.NumberFormat('en');

/** 2,306 in both languages. */
export const formatCount = (count: number): string => GROUPED.format(count);

export const formatSize = (bytes: number): string =>
  bytes < 2 ** 20 ? `${Math.ceil(bytes / 1024)} KB` : `${Number((bytes / 2 ** 20).toFixed(1))} MB`;
