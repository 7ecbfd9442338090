import type { Profile } from '@inyeon/contract';
import type { ReactNode } from 'react';
import { employerOf, titleOf } from '../../services/cards/cardNames';
import { PersonRow, dotted } from '../../ui/PersonRow';

export function ProfileRow({
  profile,
  onPress,
  children,
}: {
  profile: Profile;
  onPress?: () => void;
  children: ReactNode;
}): ReactNode {
  return (
    <PersonRow
      name={titleOf(profile)}
      detail={dotted(employerOf(profile), profile.title)}
      onPress={onPress}
      trailing={children}
    />
  );
}
