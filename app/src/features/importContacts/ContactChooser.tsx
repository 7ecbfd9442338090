import { formatPhone } from '@inyeon/contract';
import { useDeferredValue, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PhoneContact } from '../../services/contacts/phoneContacts';
import { NoMatches } from '../../ui/BlankSlate';
import { Checkbox } from '../../ui/Checkbox';
import { List } from '../../ui/List';
import { CheckMark } from '../../ui/marks';
import { dotted, PersonRow } from '../../ui/PersonRow';
import { SearchBox } from '../../ui/SearchBox';
import { Text } from '../../ui/Text';
import { toggled } from '../sharing/toggled';
import { useContactSearch } from './useContactSearch';

interface ContactChooserProps {
  contacts: PhoneContact[];
  chosen: ReadonlySet<string>;
  onChange: (chosen: ReadonlySet<string>) => void;
}

export function ContactChooser({ contacts, chosen, onChange }: ContactChooserProps): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed).trim();
  const shown = useContactSearch(contacts, query);

  return (
    <View className="flex-1">
      <SearchBox value={typed} onChangeText={setTyped} placeholder={t('importContacts.search')} />
      {shown.length > 0 && (
        <View className="flex-row items-center justify-between border-b border-well">
          <Checkbox
            label={t(query ? 'importContacts.selectFound' : 'importContacts.selectAll')}
            checked={shown.every(({ id }) => chosen.has(id))}
            onChange={() =>
              onChange(
                toggled(
                  chosen,
                  shown.map(({ id }) => id),
                ),
              )
            }
          />
          <Text variant="meta" tone="fg-soft">
            {t('common.people', { count: shown.length })}
          </Text>
        </View>
      )}
      <List
        data={shown}
        extraData={chosen}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={<NoMatches query={query} />}
        renderItem={({ item: { id, name, companyName, mobile, phone, email } }) => (
          <PersonRow
            role="checkbox"
            aria-checked={chosen.has(id)}
            name={name || companyName || t('importContacts.noName')}
            detail={dotted(name && companyName, formatPhone(mobile ?? phone ?? '') || email)}
            leading={
              <View className="justify-center">
                <CheckMark checked={chosen.has(id)} />
              </View>
            }
            onPress={() => onChange(toggled(chosen, [id]))}
          />
        )}
      />
    </View>
  );
}
