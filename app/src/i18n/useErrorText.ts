import { ApiError, LIMITS, isApiError } from '@inyeon/contract';
import { isToday } from 'date-fns/isToday';
import type { TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDayAndTime, formatTime } from './dates';

export interface ErrorText {
  /** What happened. */
  title: string;
  /** What to do. */
  hint: string;
  /** Both, for beside a field. */
  sentence: string;
}

const NAMED_LIMITS = {
  ...LIMITS,
  fileMegabytes: LIMITS.fileBytes / 2 ** 20,
  photoMegabytes: LIMITS.photoBytes / 2 ** 20,
  photoMegapixels: LIMITS.photoPixels / 1e6,
};

function describe(error: unknown, t: TFunction): ErrorText {
  const { code, data } = isApiError(error) ? error : new ApiError('internal');
  const { attemptsLeft, resumesAt = Date.now() } = data;
  const replace = {
    ...NAMED_LIMITS,
    attemptsLeft,
    resumesAt: (isToday(resumesAt) ? formatTime : formatDayAndTime)(resumesAt),
  };
  const title = t(`errors.${code}.title`, { replace });
  const hint = t(`errors.${code}.hint`, { replace });
  return { title, hint, sentence: `${title}. ${hint}` };
}

/** Words any thrown value. For a bare code, pass `new ApiError(code)`. */
export function useErrorText(): (error: unknown) => ErrorText {
  const { t } = useTranslation();
  return useCallback((error) => describe(error, t), [t]);
}
