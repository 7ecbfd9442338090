import { LIMITS, tidy } from '@inyeon/contract';
import { useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApi } from '../../services/api/hooks';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Field } from '../../ui/Field';
import { Sheet } from '../../ui/Sheet';
import type { SheetProps } from '../../ui/Sheet';

interface FolderSheetProps extends Pick<SheetProps, 'open' | 'onClose'> {
  /** Called once the sheet has gone, so that it may open a picker. */
  onChosen: (folder: string) => void;
}

export function FolderSheet({ onChosen, ...sheet }: FolderSheetProps): ReactNode {
  const { t } = useTranslation();
  const { data: folders } = useQuery(useApi().forms.folders.queryOptions());
  const [name, setName] = useState('');
  const chosen = useRef('');

  function choose(): void {
    chosen.current = tidy(name);
    sheet.onClose();
  }
  function report(): void {
    if (chosen.current) onChosen(chosen.current);
    chosen.current = '';
  }

  return (
    <Sheet
      {...sheet}
      title={t('forms.whichFolder')}
      onClosed={report}
      footer={<Button label={t('forms.chooseFiles')} disabled={!tidy(name)} onPress={choose} />}
    >
      <Field
        label={t('forms.folder')}
        hint={t('forms.folderHint')}
        value={name}
        onChangeText={setName}
        maxLength={LIMITS.fieldLength}
      />
      <View className="flex-row flex-wrap gap-2">
        {folders?.items.map((folder) => (
          <Chip
            key={folder.name}
            label={folder.name}
            selected={folder.name === name}
            onPress={() => setName(folder.name)}
          />
        ))}
      </View>
    </Sheet>
  );
}
