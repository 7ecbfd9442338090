import type { SeenCard } from '@inyeon/contract';
import { memo } from 'react';
import { View } from 'react-native';
import { formatDay } from '../../i18n/dates';
import { employerOf, titleOf } from '../../services/cards/cardNames';
import { CheckMark } from '../../ui/marks';
import { PersonRow, dotted } from '../../ui/PersonRow';
import { Tag } from '../../ui/Tag';
import { RequestShareButton } from '../shareRequests/RequestShareButton';
import { ScopeTag } from '../sharing/ScopeTag';
import { OwnerTag, UnsentTag } from './cardTags';

interface CardRowProps {
  card: SeenCard;
  onPress: (card: SeenCard) => void;
  onLongPress?: (card: SeenCard) => void;
  /** Makes the row a checkbox. */
  checked?: boolean;
  disabled?: boolean;
}

const TAGS_SHOWN = 2;

/** A card in a list. A locked one shows its name and company, with Request share. */
export const CardRow = memo(function CardRow({
  card,
  onPress,
  onLongPress,
  checked,
  disabled,
}: CardRowProps) {
  const row = { name: titleOf(card), onPress: () => onPress(card), disabled };
  if (card.locked) {
    return (
      <PersonRow
        {...row}
        locked
        detail={employerOf(card)}
        trailing={!disabled && <RequestShareButton card={card} />}
      />
    );
  }
  return (
    <PersonRow
      {...row}
      detail={dotted(employerOf(card), card.title)}
      date={formatDay(card.createdAt)}
      onLongPress={onLongPress && (() => onLongPress(card))}
      tags={
        <>
          <UnsentTag id={card.id} />
          <ScopeTag scope={card.shareScope} />
          {card.tags.slice(0, TAGS_SHOWN).map((tag) => (
            <Tag key={tag} label={`#${tag}`} />
          ))}
          {card.tags.length > TAGS_SHOWN && <Tag label={`+${card.tags.length - TAGS_SHOWN}`} />}
          <OwnerTag card={card} />
        </>
      }
      {...(checked !== undefined && {
        role: 'checkbox',
        'aria-checked': checked,
        leading: (
          <View className="h-[38px] w-[38px] items-center justify-center">
            <CheckMark checked={checked} />
          </View>
        ),
      })}
    />
  );
});
