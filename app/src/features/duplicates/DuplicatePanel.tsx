import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Heading, Text } from '../../ui/Text';
import { CandidateHead } from './CandidateHead';
import { DifferenceTable, SameFields } from './DifferenceTable';
import type { Comparison } from './useComparison';

/** Why new details match stored cards, and how they differ. `DuplicateChoices` goes beneath it. */
export function DuplicatePanel({
  comparison,
  captured,
}: {
  comparison: Comparison;
  captured?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { candidates, chosen, standing, differences, same, choose } = comparison;
  const isOneOfSeveral = candidates.length > 1;
  const reasons = chosen.reasons.map((reason) => t(`duplicates.reasons.${reason}`)).join(', ');
  const changes =
    differences.length > 0
      ? t('duplicates.differing', { count: differences.length })
      : t('duplicates.identical');

  return (
    <View className="gap-3 pt-1">
      <View role="status" className="gap-0.5">
        <View className="flex-row items-center gap-2">
          <Icon icon={Copy} size={20} tone="plum" />
          <Heading className="flex-1">
            {isOneOfSeveral ? t('duplicates.several', { total: candidates.length }) : t('duplicates.title')}
          </Heading>
        </View>
        <Text variant="sub" tone="fg-soft">
          {reasons ? t('duplicates.why', { reasons }) : t('duplicates.whyLocked')} {!chosen.locked && changes}
        </Text>
      </View>
      <View className="rounded border border-rule bg-raised px-3">
        <View className="py-1.5">
          {candidates.map((candidate) => (
            <CandidateHead
              key={candidate.id}
              candidate={candidate}
              choice={
                isOneOfSeveral
                  ? { chosen: candidate === chosen, choose: () => choose(candidate.id) }
                  : undefined
              }
            />
          ))}
        </View>
        {chosen.locked ? (
          <Text variant="meta" tone="fg-soft" className="border-t border-well py-3">
            {t('duplicates.locked')}
          </Text>
        ) : (
          <>
            <DifferenceTable
              differences={differences}
              incomingLabel={t(captured ? 'duplicates.captured' : 'duplicates.incoming')}
              ticks={standing === 'mine' ? comparison : undefined}
            />
            <SameFields card={chosen} fields={same} />
          </>
        )}
      </View>
    </View>
  );
}
