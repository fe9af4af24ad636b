import type { AutomationForm } from '@pipfold/domain/automations/form';
import type { AutomationKind } from '@pipfold/domain/automations/model';
import { BLANK_WORDING } from '@pipfold/domain/coupons/wording';
import { t } from 'i18next';
import Cake from 'lucide-react-native/icons/cake';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Stamp from 'lucide-react-native/icons/stamp';

export const AUTOMATION_MARKS = {
  welcome: { icon: PartyPopper, tone: 'success' },
  birthday: { icon: Cake, tone: 'accent' },
  winBack: { icon: HandHeart, tone: 'info' },
  oneStampToGo: { icon: Stamp, tone: 'warning' },
} as const;

/** Wording that is fit to send as it stands. */
export const readyForm = (kind: AutomationKind, channel: string): AutomationForm => ({
  title: t(`automations.kinds.${kind}.title`, { channel }),
  body: t(`automations.kinds.${kind}.body`, { channel }),
  inactiveDays: 30,
  coupon: null,
});

export const readyCoupon = (kind: AutomationKind): AutomationForm['coupon'] => ({
  ...BLANK_WORDING,
  title: t(`automations.kinds.${kind}.coupon`),
  lastsDays: 14,
});
