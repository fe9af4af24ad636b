import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { RoutedScreen } from '@/lib/inView';
import { useOffice } from '@/lib/session/useOffice';

const OPEN_TO_STAFF = ['(tabs)', 'scan', 'members', 'member/[userId]'];

type Props = { route: { name: string }; children: ReactNode };

/** Wraps every office screen, and turns staff away from any that is not listed here. */
export function OfficeGate({ route, children }: Props) {
  const { isOwner } = useOffice();
  return isOwner || OPEN_TO_STAFF.includes(route.name) ? (
    <RoutedScreen>{children}</RoutedScreen>
  ) : (
    <Redirect href="/office/scan" />
  );
}
