import { formatPhone } from '@inyeon/contract';
import type { ContactField, ContactFields } from '@inyeon/contract';
import { clsx } from 'clsx';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import Printer from 'lucide-react-native/icons/printer';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useIsWide } from '../../theme/useLayout';
import { Icon } from '../../ui/Icon';
import type { Glyph } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { Touch } from '../../ui/Touch';
import { useCopyText } from '../sending/useShareText';
import { mailLink, numberLink, webLink } from './contactLinks';
import { useOpenLink } from './useOpenLink';

const ACTION_ICONS = { call: Phone, text: MessageSquare, mail: ArrowUpRight, open: ArrowUpRight, copy: Copy };
type RowAction = keyof typeof ACTION_ICONS;

const LINKS: Partial<Record<RowAction, (value: string) => string | null>> = {
  call: (value) => numberLink('tel', value),
  text: (value) => numberLink('sms', value),
  mail: mailLink,
  open: webLink,
};

interface Row {
  field: ContactField;
  icon: Glyph;
  /** What a press on the row does, then what a second button does. */
  onPhone: RowAction[];
  onPc: RowAction[];
}

const ROWS: Row[] = [
  { field: 'mobile', icon: Smartphone, onPhone: ['call', 'text'], onPc: ['copy'] },
  { field: 'phone', icon: Phone, onPhone: ['call'], onPc: ['copy'] },
  { field: 'fax', icon: Printer, onPhone: ['copy'], onPc: ['copy'] },
  { field: 'email', icon: Mail, onPhone: ['mail'], onPc: ['copy', 'mail'] },
  { field: 'address', icon: MapPin, onPhone: ['copy'], onPc: ['copy'] },
  { field: 'web', icon: Link, onPhone: ['open'], onPc: ['open'] },
];

/** A person's numbers and addresses. A press calls, writes, opens or copies, and a long press always copies. */
export function ContactRows({ contact }: { contact: ContactFields }): ReactNode {
  const { t } = useTranslation();
  const rows = ROWS.flatMap((row) => {
    const value = contact[row.field];
    return value ? <ContactRow key={row.field} row={row} value={value} /> : [];
  });
  if (rows.length === 0) return null;
  return (
    <Section title={t('card.contact')}>
      <View className="gap-1">{rows}</View>
    </Section>
  );
}

function ContactRow({ row, value }: { row: Row; value: string }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const copy = useCopyText();
  const isPc = useIsWide() && Platform.OS === 'web';
  const shown = formatPhone(value);
  const [main = 'copy', second] = (isPc ? row.onPc : row.onPhone).filter(
    (action) => LINKS[action]?.(value) !== null,
  );
  const labelOf = (action: RowAction): string => t(`card.action.${action}`, { value: shown });

  function run(action: RowAction): void {
    const link = LINKS[action]?.(value);
    if (link) openLink(link);
    else copy(shown);
  }

  return (
    <View className="justify-center rounded bg-block">
      <Touch
        aria-label={`${t(`common.fields.${row.field}`)}: ${labelOf(main)}`}
        onPress={() => run(main)}
        onLongPress={() => run('copy')}
        className="min-h-12 flex-row items-center gap-3 px-3 py-2"
      >
        <Icon icon={row.icon} />
        <Text variant={isPc ? 'sub' : 'body'} className={clsx('flex-1', second && 'mr-7')}>
          {shown}
        </Text>
        <Icon icon={ACTION_ICONS[main]} size={16} tone="fg-soft" />
      </Touch>
      {second && (
        <IconButton
          icon={ACTION_ICONS[second]}
          label={labelOf(second)}
          size={16}
          tone="fg-soft"
          className="absolute right-8"
          onPress={() => run(second)}
        />
      )}
    </View>
  );
}
