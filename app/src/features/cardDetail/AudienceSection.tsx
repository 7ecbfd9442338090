import type { Card, Colleague, Team } from '@inyeon/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { List } from '../../ui/List';
import { PersonRow, dotted } from '../../ui/PersonRow';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { Touch } from '../../ui/Touch';
import { useSheet } from '../../ui/useSheet';
import { useCardChange } from '../books/useCardChange';
import { audienceOf, withPeople } from '../sharing/shareChoice';
import type { ShareChoice } from '../sharing/shareChoice';
import { ShareSheet } from '../sharing/ShareSheet';
import { StaffPicker } from '../sharing/StaffPicker';
import { useStaff } from '../sharing/useStaff';

const FACES_SHOWN = 5;

/** Who sees the card in full; unknown until the staff list has come, or while its owner is suspended. */
function useCardAudience(card: Card): { people?: Colleague[]; team?: Team } {
  const staff = useStaff().data;
  const owner = staff?.people.find(({ id }) => id === card.ownerId);
  const team = staff?.teams.find(({ id }) => id === owner?.teamId);
  return {
    team,
    people: staff && owner && audienceOf(card, { id: owner.id, team: team ?? null }, staff.people),
  };
}

export function AudienceSection({ card, editable }: { card: Card; editable?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { people, team } = useCardAudience(card);
  const [sheet, showSheet] = useSheet();
  const [picker, showPicker] = useSheet();
  const { shareScope, sharedWith } = card;
  const group =
    shareScope === 'team' && team && sharedWith.length === 0 ? team.name : t(`common.scopes.${shareScope}`);

  const { mutate: share } = useCardChange(async (choice: ShareChoice, { client, cache }) => {
    cache.keep([await client.cards.share({ ...choice, id: card.id })]);
    return { title: t('card.audience.changed') };
  });

  return (
    <Section title={t('card.audience.title')}>
      <View className="flex-row items-center gap-2 rounded bg-block pr-2">
        <Touch onPress={showSheet} className="min-h-12 flex-1 flex-row items-center gap-3 py-1 pl-2.5">
          <View className="flex-row">
            {people?.slice(0, FACES_SHOWN).map(({ id, name }) => (
              <View key={id} className="-mr-1.5 rounded-full border border-block">
                <Avatar name={name} size={28} />
              </View>
            ))}
          </View>
          <Text variant="sub" className="flex-1">
            {dotted(group, people && t('common.people', { count: people.length }))}
          </Text>
        </Touch>
        {editable && <Button small kind="dashed" label={t('card.audience.change')} onPress={showPicker} />}
      </View>
      {editable ? (
        <>
          <ShareSheet {...sheet} value={{ shareScope, sharedWith }} onConfirm={share} />
          <StaffPicker
            {...picker}
            selected={sharedWith}
            exclude={[card.ownerId]}
            onConfirm={(ids) => share(withPeople(card, ids))}
          />
        </>
      ) : (
        <Sheet {...sheet} title={t('card.audience.title')} scroll={false}>
          <List
            data={people ?? []}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <PersonRow
                name={item.name}
                detail={t(item.id === card.ownerId ? 'books.column.owner' : `common.roles.${item.role}`)}
              />
            )}
            ListEmptyComponent={<Text tone="fg-soft">{group}</Text>}
          />
        </Sheet>
      )}
    </Section>
  );
}
