import type { ReactNode } from 'react';
import { homes } from '../navigation/access.ts';
import { Leave } from '../navigation/leave.tsx';
import { useMe } from '../sync/use-session.ts';

export default function Start(): ReactNode {
  return <Leave to={homes[useMe().role]} />;
}
