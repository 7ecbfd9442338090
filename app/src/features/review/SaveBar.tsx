import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../ui/Button';
import { Switch } from '../../ui/Switch';
import { Text } from '../../ui/Text';
import { TextLink } from '../../ui/TextLink';
import { useKeyboardOpen } from '../../ui/useKeyboardOpen';
import { useContactsAccess } from '../contacts/useContactsAccess';
import { ShareSelector } from '../sharing/ShareSelector';
import type { SaveFlow } from './useSaveFlow';

/** The scope, both switches and Save. While the keyboard is up, all but Save give their room to the fields. */
export function SaveBar({ flow, label }: { flow: SaveFlow; label: string }): ReactNode {
  const { t } = useTranslation();
  const { isDenied, remedy } = useContactsAccess();
  const { options, destination, choose } = flow;
  return (
    <View className="-mt-1 gap-1 wide:mt-0">
      <View className="gap-1 wide:flex-row wide:flex-wrap wide:items-center wide:justify-end wide:gap-x-4">
        <View
          className={
            useKeyboardOpen()
              ? 'hidden'
              : 'gap-1 wide:grow wide:flex-row wide:flex-wrap wide:items-center wide:gap-x-4 wide:shrink'
          }
        >
          <View className="wide:min-w-48 wide:grow">
            <ShareSelector value={options.sharing} onChange={(sharing) => choose({ sharing })} />
          </View>
          <View className="flex-row gap-5 px-3 wide:px-0">
            <Switch
              label={t('review.inMyBook')}
              checked={options.inMyBook}
              onChange={(inMyBook) => choose({ inMyBook })}
              className="shrink grow"
            />
            {isDenied ? (
              <TextLink
                tone="plum"
                label={t('contacts.allowSaving')}
                onPress={remedy.onPress}
                className="shrink"
              />
            ) : (
              <Switch
                label={t('review.toContacts')}
                checked={options.toContacts}
                onChange={(toContacts) => choose({ toContacts })}
                className="shrink grow"
              />
            )}
          </View>
        </View>
        <Button
          label={destination === 'contactsOnly' ? t('review.saveToContactsOnly') : label}
          disabled={destination === 'nowhere'}
          busy={flow.isSaving}
          onPress={flow.save}
          className="wide:min-w-24"
        />
      </View>
      {destination === 'nowhere' && (
        <Text role="alert" variant="meta" tone="caution">
          {t('review.nowhere')}
        </Text>
      )}
    </View>
  );
}
