import type { Candidate, CardContent, ContactField } from '@inyeon/contract';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMe } from '../../services/session/useMe';
import { Icon } from '../../ui/Icon';
import { Heading, Text } from '../../ui/Text';
import { toggled } from '../sharing/toggled';
import { CandidateHead } from './CandidateHead';
import { compare } from './differences';
import { DifferenceTable, SameFields } from './DifferenceTable';
import { DuplicateChoices } from './DuplicateChoices';
import type { SettlingOptions } from './useSettling';

interface DuplicatePanelProps extends SettlingOptions {
  /** The new details: read, typed, imported or exchanged. */
  content: CardContent;
  /** The likeliest first. */
  candidates: Candidate[];
  /** These start unticked, so that a doubtful reading replaces nothing unasked. */
  unsure?: ContactField[];
  isSaving?: boolean;
  /** The caller saves the new card, as only it knows the source and the scope. */
  onSaveAnyway: (dupOfId: string) => void;
}

/** Shows why new details match stored cards and how they differ, and lets the user decide. */
export function DuplicatePanel({ content, candidates, unsure, ...choices }: DuplicatePanelProps): ReactNode {
  const { t } = useTranslation();
  const [chosenId, setChosenId] = useState<string>();
  const [unticked, setUnticked] = useState<ReadonlySet<string>>(new Set(unsure));
  const chosen = candidates.find(({ id }) => id === chosenId) ?? candidates[0];
  const myId = useMe().user.id;
  if (!chosen) return null;

  const { differences, same } = chosen.locked ? { differences: [], same: [] } : compare(chosen, content);
  const ticked = differences.filter(({ field }) => !unticked.has(field));
  const details = chosen.locked ? (
    <Text variant="meta" tone="fg-soft" className="border-t border-well py-3">
      {t('duplicates.locked')}
    </Text>
  ) : (
    <>
      <DifferenceTable
        differences={differences}
        incomingLabel={t(choices.captureId ? 'duplicates.captured' : 'duplicates.incoming')}
        ticks={
          chosen.ownerId === myId
            ? { ticked, toggle: ({ field }) => setUnticked(toggled(unticked, [field])) }
            : undefined
        }
      />
      <SameFields card={chosen} fields={same} />
    </>
  );

  return (
    <View className="grow gap-3.5 pt-2 wide:grow-0">
      <View role="status" className="gap-0.5">
        <View className="flex-row items-center gap-2">
          <Icon icon={Copy} size={20} tone="plum" />
          <Heading className="flex-1">{t('duplicates.title')}</Heading>
        </View>
        <Verdict candidate={chosen} differing={differences.length} />
      </View>
      <View className="gap-2">
        {candidates.length > 1 && (
          <Text variant="small">{t('duplicates.several', { total: candidates.length })}</Text>
        )}
        {candidates.map((candidate) => (
          <View key={candidate.id} className="rounded border border-rule bg-raised px-3">
            <CandidateHead
              candidate={candidate}
              choice={
                candidates.length > 1
                  ? { chosen: candidate === chosen, choose: () => setChosenId(candidate.id) }
                  : undefined
              }
            />
            {candidate === chosen && details}
          </View>
        ))}
      </View>
      <DuplicateChoices candidate={chosen} differences={differences} ticked={ticked} {...choices} />
    </View>
  );
}

function Verdict({ candidate, differing }: { candidate: Candidate; differing: number }): ReactNode {
  const { t } = useTranslation();
  const reasons = candidate.reasons.map((reason) => t(`duplicates.reasons.${reason}`)).join(', ');
  const changes = differing > 0 ? t('duplicates.differing', { count: differing }) : t('duplicates.identical');
  return (
    <Text variant="sub" tone="fg-soft">
      {reasons ? t('duplicates.why', { reasons }) : t('duplicates.whyLocked')} {!candidate.locked && changes}
    </Text>
  );
}
