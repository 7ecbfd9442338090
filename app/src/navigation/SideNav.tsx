import { isAdmin } from '@inyeon/contract';
import { clsx } from 'clsx';
import { Link } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { CompanyLogo } from '../features/company/CompanyLogo';
import { useMe } from '../services/session/useMe';
import { Avatar } from '../ui/Avatar';
import { CountBadge } from '../ui/CountBadge';
import { Icon } from '../ui/Icon';
import { dotted } from '../ui/PersonRow';
import { Text } from '../ui/Text';
import { Wordmark } from '../ui/Wordmark';
import { ADMIN_PLACES, ME, SIDE_PLACES } from './places';
import type { Place } from './places';
import { usePlace } from './usePlace';

export function SideNav(): ReactNode {
  const { t } = useTranslation();
  const { user, company, team } = useMe();
  return (
    <View role="navigation" className="w-[232px] border-r-hairline border-rule">
      <ScrollView contentContainerClassName="px-3">
        <View className="h-[72px] justify-center px-3">
          <Wordmark />
        </View>
        <View className="mb-3 flex-row items-center gap-2.5 rounded bg-block p-3">
          <CompanyLogo company={company} size={32} />
          <Text variant="sub" weight={600} numberOfLines={2} className="flex-1">
            {company.name}
          </Text>
        </View>
        {SIDE_PLACES.map((place) => (
          <SideItem key={place.href} place={place} />
        ))}
        {isAdmin(user) && (
          <>
            <Text variant="meta" tone="fg-soft" className="px-3 pb-2 pt-5">
              {t('navigation.admin')}
            </Text>
            {ADMIN_PLACES.map((place) => (
              <SideItem key={place.href} place={place} />
            ))}
          </>
        )}
      </ScrollView>
      <Link href={ME.href} asChild>
        <Pressable
          aria-label={dotted(t(ME.label), user.name)}
          className="m-3 flex-row items-center gap-2.5 rounded p-2 hover:bg-block"
        >
          <Avatar name={user.name} />
          <View className="flex-1">
            <Text variant="sub" weight={500} numberOfLines={1}>
              {user.name}
            </Text>
            <Text variant="meta" tone="fg-soft" numberOfLines={1}>
              {dotted(team?.name, t(`common.roles.${user.role}`))}
            </Text>
          </View>
          <Icon icon={Settings} tone="fg-soft" />
        </Pressable>
      </Link>
    </View>
  );
}

function SideItem({ place }: { place: Place }): ReactNode {
  const { name, current, count } = usePlace(place);
  const tone = current ? 'fg' : 'fg-soft';
  return (
    <Link href={place.href} asChild>
      <Pressable
        aria-current={current ? 'page' : undefined}
        className={clsx(
          'min-h-10 flex-row items-center gap-2.5 rounded px-3 hover:bg-block',
          current && 'bg-well',
        )}
      >
        <Icon icon={place.icon} tone={tone} />
        <Text variant="sub" weight={current ? 600 : 400} tone={tone} className="flex-1">
          {name}
        </Text>
        <CountBadge count={count} />
      </Pressable>
    </Link>
  );
}
