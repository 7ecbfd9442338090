import { formatPhone } from '@inyeon/contract';
import type { Contact } from '@inyeon/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { positionOf } from '../../services/cards/cardNames';
import { DawnPanel } from '../../ui/DawnPanel';
import { Rings } from '../../ui/drawings/Rings';
import { Text } from '../../ui/Text';

const LETTERS = { mobile: 'M', phone: 'T', fax: 'F', email: 'E', address: 'A', web: 'W' };

/** Typed details, set as a printed card would be. */
export function DrawnCard({ contact }: { contact: Contact }): ReactNode {
  const fields = (Object.keys(LETTERS) as (keyof typeof LETTERS)[]).filter((field) => contact[field]);
  return (
    <DawnPanel className="items-center px-4 py-6">
      <View className="min-h-[180px] w-full max-w-[360px] justify-between gap-4 rounded border-b-4 border-plum bg-raised p-5">
        <View className="flex-row items-center gap-2">
          <Text variant="sub" weight={600} tone="plum" className="flex-1">
            {contact.companyName}
          </Text>
          <Rings width={28} />
        </View>
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="name" weight={600}>
            {contact.name}
          </Text>
          <Text variant="meta" tone="fg-soft">
            {positionOf(contact)}
          </Text>
        </View>
        <View className="gap-0.5">
          {fields.map((field) => (
            <View key={field} className="flex-row">
              <Text variant="meta" weight={600} tone="plum" className="min-w-5">
                {LETTERS[field]}
              </Text>
              <Text variant="meta" selectable className="flex-1">
                {formatPhone(contact[field] ?? '')}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </DawnPanel>
  );
}
