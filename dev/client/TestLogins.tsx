import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Item } from '@/components/ui/Item';
import { Column } from '@/components/ui/Stack';
import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { useAction } from '@/hooks/useAction';
import { Unreachable } from '@/lib/api/api';
import type { SignIn } from '@/shared/users';

import { DEMO_LOGINS, type DemoLogin } from '../demo/logins';

export function TestLogins(): ReactNode {
  const { transport } = useServices();
  const session = useSession();
  const signIn = useAction(async (body: DemoLogin) => {
    const reply = await transport({ method: 'POST', path: '/dev/sign-in', body }).catch(() => null);
    if (reply?.status !== 200) throw new Unreachable();
    await session.signIn(reply.body as SignIn);
  });

  return (
    <Column gap="small">
      <Badge label="Test logins" icon="flask-outline" />
      {DEMO_LOGINS.map((login, index) => (
        <Item
          key={login.email}
          leading={<Avatar name={login.displayName} colorIndex={index} size={36} />}
          title={login.displayName}
          subtitle={login.hint}
          onPress={() => signIn.run(login)}
        />
      ))}
    </Column>
  );
}
