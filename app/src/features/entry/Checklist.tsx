import { formatPhone } from '@inyeon/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';

export const STEPS = ['phone', 'code', 'company'] as const;

export type Standing = 'pending' | 'refused' | 'suspended';

const STOPPED = { icon: CircleX, tone: 'bad' } as const;
const UNDER_WAY = { icon: CircleDot, tone: 'plum' } as const;
const MARKS = {
  done: { icon: CircleCheck, tone: 'good' },
  ahead: { icon: CircleDashed, tone: 'fg-soft' },
  current: UNDER_WAY,
  pending: UNDER_WAY,
  refused: STOPPED,
  suspended: STOPPED,
} as const;

export interface ChecklistProps {
  step: (typeof STEPS)[number];
  phone?: string;
  /** Why the user is held at the last step. */
  standing?: Standing;
}

export function Checklist({ step: currentStep, phone, standing }: ChecklistProps): ReactNode {
  const { t } = useTranslation();

  function describe(step: ChecklistProps['step']): [mark: keyof typeof MARKS, note: string] {
    if (step === currentStep)
      return standing ? [standing, t(`entry.${standing}.state`)] : ['current', t('entry.current')];
    if (step === 'phone') return ['done', phone ? formatPhone(phone) : t('common.done')];
    return currentStep === 'company' ? ['done', t('common.done')] : ['ahead', t(`entry.${step}.ahead`)];
  }

  return (
    <View className="gap-3.5 rounded border-hairline border-rule bg-block p-4">
      {STEPS.map((step) => {
        const [mark, note] = describe(step);
        return (
          <View key={step} className="flex-row items-center gap-2.5">
            <Icon {...MARKS[mark]} />
            <Text variant="sub" weight={step === currentStep ? 600 : 400}>
              {t(`entry.${step}.label`)}
            </Text>
            <Text variant="small" weight={400} tone="fg-soft" className="flex-1 text-right">
              {note}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
