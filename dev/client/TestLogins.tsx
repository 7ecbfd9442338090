import type { EntryAidProps } from '@inyeon/app/services/services';
import { Button } from '@inyeon/app/ui/Button';
import { Menu } from '@inyeon/app/ui/Menu';
import { dotted } from '@inyeon/app/ui/PersonRow';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { serverUrl } from './serverUrl';

interface Login {
  name: string;
  role: string;
  team: string | null;
  phone: string;
}

function useDevServer<Reply>(path: string, refetchInterval?: number): Reply | undefined {
  const queryFn = async (): Promise<Reply> => (await fetch(serverUrl + path)).json();
  return useQuery({ queryKey: [path], queryFn, refetchInterval, gcTime: 0 }).data;
}

/** Offers the demo company's people, and then the code that the dev server printed. */
export function TestLogins({ phone, onAnswer }: EntryAidProps): ReactNode {
  const logins = useDevServer<Login[]>('/dev/logins');
  const [open, setOpen] = useState(false);
  if (!logins) return null;
  if (phone) return <PrintedCode phone={phone} onAnswer={onAnswer} />;
  return (
    <>
      <Button kind="dashed" label="Pick a test login" onPress={() => setOpen(true)} />
      <Menu
        open={open}
        title="Test logins"
        onClose={() => setOpen(false)}
        items={logins.map((login) => ({
          label: login.name,
          detail: dotted(login.role, login.team),
          onPress: () => onAnswer(login.phone),
        }))}
      />
    </>
  );
}

function PrintedCode({ phone, onAnswer }: EntryAidProps & { phone: string }): ReactNode {
  const code = useDevServer<{ code?: string }>(`/dev/code?${new URLSearchParams({ phone })}`, 1000)?.code;
  return (
    !!code && <Button kind="dashed" label={`Use the printed code ${code}`} onPress={() => onAnswer(code)} />
  );
}
