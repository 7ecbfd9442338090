import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ADMIN_PLACES } from '../../navigation/places';
import type { Place } from '../../navigation/places';
import { usePlace } from '../../navigation/usePlace';
import { OptionRow } from '../../ui/OptionRow';
import { AdminPage } from './AdminPage';

export function AdminMenuScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <AdminPage title={t('navigation.admin')} className="gap-2">
      {ADMIN_PLACES.map((place) => (
        <PlaceRow key={place.href} place={place} />
      ))}
    </AdminPage>
  );
}

function PlaceRow({ place }: { place: Place }): ReactNode {
  const router = useRouter();
  const { name, count } = usePlace(place);
  return <OptionRow icon={place.icon} label={name} count={count} onPress={() => router.push(place.href)} />;
}
