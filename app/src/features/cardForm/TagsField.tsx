import { distinctTags, hasTag, LIMITS, Tags } from '@inyeon/contract';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../ui/Chip';
import { Field } from '../../ui/Field';
import type { FieldProps } from '../../ui/Field';
import { useUsualTags } from './useUsualTags';

const OFFERED_TAGS = 6;

const parseTags = (text: string): string[] => distinctTags(text.split(/[,#，、]/).map((tag) => tag.trim()));

interface TagsFieldProps extends Pick<FieldProps, 'ref'> {
  value: string[];
  /** Called as the user types, so a tag counts without being confirmed. It may break the limits of `Tags`. */
  onChange: (tags: string[]) => void;
}

/** Tags typed with commas or hashes between them, above the ones that this user gives most often. */
export function TagsField({ value, onChange, ref }: TagsFieldProps): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const offered = useUsualTags()
    .filter((tag) => !hasTag(value, tag))
    .slice(0, OFFERED_TAGS);
  const limits = { most: LIMITS.tagsPerCard, length: LIMITS.tagLength };
  return (
    <View className="gap-3">
      <Field
        ref={ref}
        label={t('common.fields.tags')}
        placeholder={t('cardForm.tagPlaceholder')}
        autoCapitalize="none"
        value={parseTags(typed).join() === value.join() ? typed : value.join(', ')}
        error={Tags.safeParse(value).success ? undefined : t('cardForm.tagLimit', limits)}
        onChangeText={(text) => {
          setTyped(text);
          onChange(parseTags(text));
        }}
      />
      {offered.length > 0 && (
        <View className="flex-row flex-wrap gap-x-2 gap-y-3">
          {offered.map((tag) => (
            <Chip
              key={tag}
              label={`#${tag}`}
              aria-label={t('cardForm.addTag', { tag })}
              icon={Plus}
              onPress={() => onChange([...value, tag])}
            />
          ))}
        </View>
      )}
    </View>
  );
}
