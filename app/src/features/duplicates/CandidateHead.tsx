import type { Candidate } from '@inyeon/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDay } from '../../i18n/dates';
import { employerOf, titleOf } from '../../services/cards/cardNames';
import { useMe } from '../../services/session/useMe';
import { Avatar } from '../../ui/Avatar';
import { RadioMark } from '../../ui/marks';
import { dotted } from '../../ui/PersonRow';
import { Text } from '../../ui/Text';
import { Touch } from '../../ui/Touch';
import { ScopeTag } from '../sharing/ScopeTag';

const ROW = 'flex-row items-center gap-3 py-1.5';

interface CandidateHeadProps {
  candidate: Candidate;
  /** Where there are several to choose from. */
  choice?: { chosen: boolean; choose: () => void };
}

/** Whose card it is, and who saved it when. */
export function CandidateHead({ candidate, choice }: CandidateHeadProps): ReactNode {
  const { t } = useTranslation();
  const { user } = useMe();
  const origin =
    !candidate.locked &&
    t(candidate.ownerId === user.id ? 'duplicates.savedByMe' : 'duplicates.savedBy', {
      date: formatDay(candidate.createdAt),
      owner: candidate.ownerName,
    });
  const head = (
    <>
      <Avatar name={titleOf(candidate)} locked={candidate.locked} />
      <View className="flex-1">
        <View className="flex-row items-center justify-between gap-2">
          <Text variant="lead" numberOfLines={1} className="shrink">
            {titleOf(candidate)}
          </Text>
          {!candidate.locked && <ScopeTag scope={candidate.shareScope} />}
        </View>
        <Text variant="meta" tone="fg-soft">
          {dotted(employerOf(candidate), origin)}
        </Text>
      </View>
    </>
  );
  if (!choice) return <View className={ROW}>{head}</View>;
  return (
    <Touch role="radio" aria-checked={choice.chosen} feel="choice" className={ROW} onPress={choice.choose}>
      {head}
      <RadioMark checked={choice.chosen} />
    </Touch>
  );
}
