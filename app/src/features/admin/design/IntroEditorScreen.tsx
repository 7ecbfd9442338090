import { LIMITS } from '@inyeon/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { useGoBack } from '../../../navigation/useGoBack';
import { useMe } from '../../../services/session/useMe';
import { useStoredState } from '../../../services/storage/hooks';
import type { Stored } from '../../../services/storage/storedState';
import { Button } from '../../../ui/Button';
import { Field } from '../../../ui/Field';
import { AdminPage } from '../AdminPage';
import { useAdminChange } from '../useAdminChange';

const DRAFT: Stored<{ text: string | null }> = {
  key: 'introDraft',
  schema: z.object({ text: z.string().nullable() }),
  initial: { text: null },
};

const PARENT = '/admin/design';

export function IntroEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack(PARENT);
  const published = useMe().company.introText ?? '';
  const [draft, setDraft] = useStoredState(DRAFT);
  const introText = draft.text ?? published;
  const { mutate, isPending } = useAdminChange((client) => client.admin.changeCompany({ introText }));

  function finish(): void {
    setDraft({ text: null });
    goBack();
  }

  const footer = (
    <View className="flex-row gap-2">
      <Button
        kind="outline"
        label={t('admin.design.discard')}
        className="flex-1"
        disabled={introText === published}
        onPress={finish}
      />
      <Button
        label={t('common.save')}
        className="flex-1"
        busy={isPending}
        onPress={() => mutate(undefined, { onSuccess: finish })}
      />
    </View>
  );
  return (
    <AdminPage title={t('directory.intro.title')} parent={PARENT} footer={footer}>
      <Field
        multiline
        label={t('admin.design.introText')}
        hint={t('admin.design.introHint')}
        maxLength={LIMITS.longTextLength}
        style={{ minHeight: 280 }}
        value={introText}
        onChangeText={(text) => setDraft({ text })}
      />
    </AdminPage>
  );
}
