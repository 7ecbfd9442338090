import { ApiError, isAdmin } from '@inyeon/contract';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { useMe } from '../../services/session/useMe';
import { useIsWide } from '../../theme/useLayout';
import { Button } from '../../ui/Button';
import type { Glyph } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { ErrorSlate } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import type { Action } from '../../ui/Section';
import { TopBar } from '../../ui/TopBar';

interface AdminPageProps extends ComponentProps<typeof Screen> {
  title: string;
  actions?: ReactNode;
  /** Where Back leads, for a page that the side navigation does not list. */
  parent?: string;
}

/** The frame of every admin screen. Anyone else who opens its address is told so. */
export function AdminPage({ title, actions, parent, header, ...screen }: AdminPageProps): ReactNode {
  const allowed = isAdmin(useMe().user);
  const bar = (
    <TopBar title={title} parent={parent} root={parent ? false : 'wide'}>
      {allowed && actions}
    </TopBar>
  );
  if (!allowed) {
    return (
      <Screen header={bar}>
        <ErrorSlate error={new ApiError('forbidden')} />
      </Screen>
    );
  }
  return (
    <Screen
      {...screen}
      header={
        <>
          {bar}
          {!!header && <View className="gap-3 pb-2">{header}</View>}
        </>
      }
    />
  );
}

/** A top bar's action: an icon on a phone, with its words in a wide window. */
export function BarAction({ busy, ...action }: Action & { icon: Glyph; busy?: boolean }): ReactNode {
  return useIsWide() ? (
    <Button kind="outline" busy={busy} {...action} />
  ) : (
    <IconButton disabled={busy} {...action} />
  );
}
