import type { Colleague } from '@inyeon/contract';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatCount } from '../../i18n/numbers';
import { Avatar } from '../../ui/Avatar';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { Touch } from '../../ui/Touch';
import type { ShareChoice } from './shareChoice';
import { useAudience } from './useAudience';

const IN_A_ROW = 5;
const MORE_AT_A_TIME = 10 * IN_A_ROW;
const CELL = 'w-1/5 items-center px-0.5';

/** The people who will see a card, by name. */
export function AudiencePreview({ choice, onEdit }: { choice: ShareChoice; onEdit: () => void }): ReactNode {
  const { t } = useTranslation();
  const { owner, seenBy } = useAudience();
  const [cells, setCells] = useState(IN_A_ROW);
  const audience = seenBy(choice);
  if (!audience) return null;
  const shown = audience.length > cells ? audience.slice(0, cells - 1) : audience;

  function standingOf({ id, role }: Colleague): string {
    if (id === owner.id) return t('sharing.me');
    if (choice.sharedWith.includes(id)) return t('sharing.named');
    return t(`common.roles.${id === owner.team?.leadUserId ? 'lead' : role}`);
  }

  return (
    <Section
      title={t('sharing.audience', { count: audience.length })}
      action={{
        label: t(choice.sharedWith.length > 0 ? 'sharing.editPeople' : 'sharing.addPeople'),
        onPress: onEdit,
      }}
      className="mt-1"
    >
      <View className="flex-row flex-wrap gap-y-3 pt-1">
        {shown.map((person) => (
          <View key={person.id} className={CELL}>
            <Avatar name={person.name} />
            <Text variant="meta" weight={500} numberOfLines={1} className="mt-1.5">
              {person.name}
            </Text>
            <Text variant="tiny" weight={400} tone="fg-soft" numberOfLines={1}>
              {standingOf(person)}
            </Text>
          </View>
        ))}
        {shown.length < audience.length && (
          <Touch className={CELL} onPress={() => setCells(cells + MORE_AT_A_TIME)}>
            <View className="h-[38px] min-w-[38px] items-center justify-center rounded-full bg-well px-1.5">
              <Text variant="meta" weight={500}>
                +{formatCount(audience.length - shown.length)}
              </Text>
            </View>
            <Text variant="meta" tone="fg-soft" className="mt-1.5">
              {t('common.more')}
            </Text>
          </Touch>
        )}
      </View>
    </Section>
  );
}
