import ChartColumn from 'lucide-react-native/icons/chart-column';
import Compass from 'lucide-react-native/icons/compass';
import Inbox from 'lucide-react-native/icons/inbox';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Settings from 'lucide-react-native/icons/settings';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import WalletCards from 'lucide-react-native/icons/wallet-cards';

export const CUSTOMER_TABS = [
  { name: 'wallet', route: 'index', icon: WalletCards },
  { name: 'explore', route: 'explore', icon: Compass },
  { name: 'coupons', route: 'coupons', icon: Ticket },
  { name: 'inbox', route: 'inbox', icon: Inbox },
] as const;

// `covers` matches the paths on which the sidebar shows an entry as the current one.
const DASHBOARD = {
  name: 'dashboard',
  route: 'dashboard',
  icon: LayoutDashboard,
  covers: /^\/office\/dashboard/,
} as const;
const MEMBERS = {
  name: 'members',
  route: 'members',
  icon: Users,
  covers: /^\/office\/(member|tags|invite)/,
} as const;
const SCAN = { name: 'scan', route: 'scan', icon: ScanLine, covers: /^\/office\/scan/ } as const;
const CAMPAIGNS = {
  name: 'campaigns',
  route: 'campaigns',
  icon: Megaphone,
  covers: /^\/office\/(campaign|automation|\w+-editor)/,
} as const;
const REPORTS = {
  name: 'reports',
  route: 'reports',
  icon: ChartColumn,
  covers: /^\/office\/(reports|activity)/,
} as const;
export const SETTINGS = {
  name: 'settings',
  route: 'settings',
  icon: Settings,
  covers: /^\/office\/settings/,
} as const;

export const OFFICE_TABS = {
  owner: [DASHBOARD, MEMBERS, SCAN, CAMPAIGNS, REPORTS],
  staff: [SCAN, MEMBERS],
};

export type Tab = (typeof CUSTOMER_TABS)[number] | (typeof OFFICE_TABS.owner)[number];

export const OFFICE_HOME = '/office/dashboard';

/** The first screen of the side that a path is on. */
export const homeOf = (pathname: string) => (pathname.startsWith('/office') ? OFFICE_HOME : '/');
