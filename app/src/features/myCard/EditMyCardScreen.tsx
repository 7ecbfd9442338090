import { ContactInput } from '@inyeon/contract';
import type { MyCard } from '@inyeon/contract';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '../../navigation/useGoBack';
import { Button } from '../../ui/Button';
import { QueryScreen } from '../../ui/QueryScreen';
import { Screen } from '../../ui/Screen';
import { TopBar } from '../../ui/TopBar';
import { useSnack } from '../../ui/useSnack';
import { ContactFields } from '../cardForm/ContactFields';
import { useCardForm } from '../cardForm/useCardForm';
import { useEditMyCard, useMyCard } from './useMyCard';

export function EditMyCardScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('myCard.edit')} query={useMyCard()}>
      {(card) => <MyCardForm card={card} />}
    </QueryScreen>
  );
}

function MyCardForm({ card }: { card: MyCard }): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const snack = useSnack();
  const edit = useEditMyCard();
  const { fields, finish } = useCardForm('myCard', card);

  function onSuccess(): void {
    finish();
    snack.show({ title: t('common.saved') });
    goBack();
  }
  const save = fields.handleSubmit((typed) => edit.mutate(ContactInput.parse(typed), { onSuccess }));

  return (
    <Screen
      header={<TopBar title={t('myCard.edit')} />}
      footer={<Button label={t('common.save')} busy={edit.isPending} onPress={() => void save()} />}
    >
      <FormProvider {...fields}>
        <ContactFields />
      </FormProvider>
    </Screen>
  );
}
