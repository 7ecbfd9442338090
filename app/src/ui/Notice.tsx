import { clsx } from 'clsx';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useErrorText } from '../i18n/useErrorText';
import { Icon } from './Icon';
import type { Glyph } from './Icon';
import type { Action } from './Section';
import { Text } from './Text';
import { TextLink } from './TextLink';

interface NoticeProps {
  /** In bold, before the text. */
  title?: string;
  text?: string;
  icon?: Glyph;
  bad?: boolean;
  action?: Action;
  className?: string;
}

/** A strip in the page for a state that lasts. */
export function Notice({ title, text, icon = Info, bad, action, className }: NoticeProps): ReactNode {
  const tone = bad ? 'bad' : 'fg';
  return (
    <View
      role={bad ? 'alert' : 'status'}
      className={clsx(
        'min-h-11 flex-row items-center gap-2.5 rounded px-3',
        bad ? 'bg-bad-wash' : 'bg-sand',
        className,
      )}
    >
      <Icon icon={icon} tone={tone} />
      <Text variant="small" weight={400} className="flex-1 py-3">
        {!!title && (
          <Text variant="small" weight={600} tone={tone}>
            {title}{' '}
          </Text>
        )}
        {text}
      </Text>
      {action && <TextLink {...action} />}
    </View>
  );
}

/** What went wrong and what to do about it; nothing while there is no error. */
export function ErrorNotice({
  error,
  ...rest
}: { error: unknown } & Pick<NoticeProps, 'action' | 'className'>): ReactNode {
  const describe = useErrorText();
  if (!error) return null;
  const { title, hint } = describe(error);
  return <Notice bad icon={CircleAlert} title={`${title}.`} text={hint} {...rest} />;
}
