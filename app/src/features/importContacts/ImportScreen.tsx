import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '../../navigation/useGoBack';
import { BlankSlate } from '../../ui/BlankSlate';
import { Button } from '../../ui/Button';
import { ErrorNotice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import { TopBar } from '../../ui/TopBar';
import { PRIVATE } from '../sharing/shareChoice';
import { ImportOutcome } from './ImportOutcome';
import { ImportSources } from './ImportSources';
import { useImport } from './useImport';

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const [sharing, setSharing] = useState(PRIVATE);
  const { isRunning, progress, summary, error, start, resume } = useImport(sharing);
  const header = <TopBar title={t('importContacts.title')} />;

  if (summary) {
    return (
      <Screen header={header} scroll={false} footer={<Button label={t('common.done')} onPress={goBack} />}>
        <ImportOutcome summary={summary} sharing={sharing} />
      </Screen>
    );
  }
  if (isRunning || resume) {
    const title = t(resume ? 'importContacts.interrupted' : 'importContacts.sending');
    return (
      <Screen
        header={header}
        footer={resume && <Button label={t('importContacts.resume')} onPress={resume} />}
      >
        <ErrorNotice error={error} />
        <BlankSlate title={title} text={`${Math.floor(progress * 100)}%`}>
          <ProgressBar label={title} value={progress} />
        </BlankSlate>
      </Screen>
    );
  }
  return <ImportSources sharing={sharing} onSharingChange={setSharing} error={error} onStart={start} />;
}
