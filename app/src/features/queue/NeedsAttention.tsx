import { ApiError } from '@inyeon/contract';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useErrorText } from '../../i18n/useErrorText';
import { useOutbox } from '../../services/outbox/OutboxProvider';
import { PersonRow, dotted } from '../../ui/PersonRow';
import { Section } from '../../ui/Section';
import { Tag } from '../../ui/Tag';
import { DiscardButton } from './DiscardButton';
import { useRefused } from '../offline/hooks';

/** Saves and edits that the server refused after their screen had closed. Each opens in its form again. */
export function NeedsAttention(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const outbox = useOutbox();
  const describe = useErrorText();
  const refused = useRefused();
  if (refused.length === 0) return null;

  return (
    <Section title={t('capture.outbox.attention')} count={refused.length} className="pb-3">
      <View>
        {refused.map((item) => {
          const { key, kind, input, refusal } = item;
          const name = item.kind === 'edit' ? item.name : input.name || input.companyName || '';
          return (
            <PersonRow
              key={key}
              name={name}
              detail={dotted(t(`capture.outbox.${kind}`), input.companyName)}
              tags={<Tag kind="bad" label={describe(new ApiError(refusal.code)).title} />}
              trailing={
                <DiscardButton
                  name={name}
                  warning={t('capture.outbox.dropText')}
                  onDiscard={() => outbox.drop(key)}
                />
              }
              onPress={() => router.push(`/unsent/${key}`)}
            />
          );
        })}
      </View>
    </Section>
  );
}
