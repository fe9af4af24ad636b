import type { CampaignKind } from '@pipfold/domain/campaigns/model';
import type { LucideIcon } from 'lucide-react-native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Stamp from 'lucide-react-native/icons/stamp';
import Ticket from 'lucide-react-native/icons/ticket';

export const kindIcons: Record<CampaignKind, LucideIcon> = {
  pip: Megaphone,
  coupon: Ticket,
  stampCard: Stamp,
};
