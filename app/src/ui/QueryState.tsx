import { isApiError } from '@inyeon/contract';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../i18n/useErrorText';
import { BlankSlate } from './BlankSlate';
import { Button } from './Button';
import { Loading } from './Spinner';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** The data if there is any, even when its refresh failed; otherwise the error or a spinner. */
export function QueryState<Data>({
  query: { data, error, refetch },
  children,
}: QueryStateProps<Data>): ReactNode {
  const withdrawn = isApiError(error, 'not_found', 'forbidden');
  if (data !== undefined && !withdrawn) return children(data);
  return error ? <ErrorSlate error={error} onRetry={withdrawn ? undefined : refetch} /> : <Loading />;
}

export function ErrorSlate({ error, onRetry }: { error: unknown; onRetry?: () => unknown }): ReactNode {
  const { t } = useTranslation();
  const { title, hint } = useErrorText()(error);
  return (
    <BlankSlate icon={isApiError(error, 'unavailable') ? CloudOff : CircleAlert} title={title} text={hint}>
      {onRetry && <Button kind="outline" label={t('common.retry')} onPress={onRetry} />}
    </BlankSlate>
  );
}
