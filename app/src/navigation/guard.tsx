import { useUnstableGlobalHref } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { MeContext, useUser } from '../sync/use-session.ts';
import { accessTo, homes } from './access.ts';
import { Leave } from './leave.tsx';

/** Shows a screen to those whom it is for, and sends anyone else where they belong. */
export function Guard({ screen, children }: { screen: string; children: ReactNode }): ReactNode {
  const user = useUser();
  const href = useUnstableGlobalHref();
  // Only a link opened by a stranger is taken up again; after a sign-out the next user starts at home.
  const [next] = useState(user?.name || screen === 'index' ? undefined : href);
  const access = accessTo(screen);
  if (access === 'public') return children;
  if (!user) return <Leave to="/sign-in" next={next} />;
  if (!user.name) return <Leave to="/welcome" next={next} />;
  if (!access.includes(user.role)) return <Leave to={homes[user.role]} />;
  return (
    <MeContext key={user.id} value={user}>
      {children}
    </MeContext>
  );
}
