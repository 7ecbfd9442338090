import { CompanyChange, LIMITS } from '@inyeon/contract';
import { useInfiniteQuery } from '@tanstack/react-query';
import Coins from 'lucide-react-native/icons/coins';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApi } from '../../services/api/hooks';
import { byCursor } from '../../services/api/paging';
import { useMe } from '../../services/session/useMe';
import { BlankSlate } from '../../ui/BlankSlate';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { PagedList } from '../../ui/PagedList';
import { PersonRow, dotted } from '../../ui/PersonRow';
import { Heading, Text } from '../../ui/Text';
import { AdminPage } from './AdminPage';
import { useTeamName } from './teams/TeamMenu';
import { useAdminChange } from './useAdminChange';

export function PointsRuleScreen(): ReactNode {
  const { t } = useTranslation();
  const teamName = useTeamName();
  const balances = useInfiniteQuery(
    useApi().users.list.infiniteOptions(byCursor({ order: 'points' as const })),
  );
  const header = (
    <View className="gap-5">
      <Rule />
      <Heading variant="sub" weight={500}>
        {t('admin.points.balances')}
      </Heading>
    </View>
  );
  return (
    <AdminPage title={t('navigation.points')} scroll={false}>
      <PagedList
        query={balances}
        header={header}
        empty={<BlankSlate icon={Coins} title={t('admin.users.nobody')} />}
      >
        {({ name, teamId, status, points }) => (
          <PersonRow
            name={name}
            detail={dotted(teamName(teamId), status !== 'active' && t(`admin.status.${status}`))}
            trailing={<Text weight={600}>{t('home.points', { points })}</Text>}
          />
        )}
      </PagedList>
    </AdminPage>
  );
}

function readRate(typed: string): number | undefined {
  const digits = typed
    .normalize('NFKC')
    .trim()
    .replace(/,(?=\d{3}$)/, '');
  return /^\d+$/.test(digits)
    ? CompanyChange.shape.pointsPerNewCard.safeParse(Number(digits)).data
    : undefined;
}

function Rule(): ReactNode {
  const { t } = useTranslation();
  const present = useMe().company.pointsPerNewCard;
  const [typed, setTyped] = useState<string>();
  const rate = typed === undefined ? present : readRate(typed);
  const { mutate, isPending } = useAdminChange((client) =>
    client.admin.changeCompany({ pointsPerNewCard: rate }),
  );
  const canSave = rate !== undefined && rate !== present;
  return (
    <View className="gap-3">
      <Field
        label={t('admin.points.rate')}
        hint={t('admin.points.rateHint')}
        error={rate === undefined ? t('admin.points.range', { most: LIMITS.pointsPerNewCard }) : undefined}
        inputMode="numeric"
        value={typed ?? String(present)}
        onChangeText={setTyped}
        onSubmitEditing={() => canSave && mutate()}
      />
      <Button
        label={t('common.save')}
        className="wide:self-start"
        disabled={!canSave}
        busy={isPending}
        onPress={() => mutate()}
      />
    </View>
  );
}
