import { id } from '@pipfold/domain/fields';
import { blankPip, pipForm } from '@pipfold/domain/pips/draft';
import { isRefusal } from '@pipfold/domain/refusals';
import { t } from 'i18next';
import ImageIcon from 'lucide-react-native/icons/image';
import { categoryIcons } from '@/components/categoryIcons';
import { kindIcons } from '../kindIcons';
import type { KindUi } from '../kindUi';
import { couponFixFor } from './couponFixFor';
import { DeliveryStep } from './DeliveryStep';
import { MessageStep } from './MessageStep';
import { PipPreview } from './PipPreview';
import { PipDelivery } from './results/PipDelivery';
import { SendTestButton } from './SendTestButton';

const attachedOrNone = (part: string | null) => t(part ? 'pips.facts.attached' : 'pips.facts.none');

export const pipUi: KindUi<'pip'> = {
  kind: 'pip',
  blank: (channel, now, { coupon }) => ({
    ...blankPip(channel, now),
    couponId: id.safeParse(coupon).data ?? null,
  }),
  schema: () => pipForm,
  steps: () => [
    { title: t('pips.editor.message'), fields: ['title', 'body'], Fields: MessageStep },
    {
      title: t('pips.editor.delivery'),
      fields: ['audience', 'measured', 'startDay', 'startTime', 'endDay', 'endTime'],
      Fields: DeliveryStep,
    },
  ],
  Preview: PipPreview,
  facts: ({ imageUrl, couponId, category }) => [
    { icon: ImageIcon, label: t('pips.editor.image'), value: attachedOrNone(imageUrl) },
    { icon: kindIcons.coupon, label: t('pips.coupon.label'), value: attachedOrNone(couponId) },
    {
      icon: categoryIcons[category],
      label: t('pips.editor.category'),
      value: t(`common.category.${category}`),
    },
  ],
  fixFor: (error, form) => (isRefusal(error) ? couponFixFor(error.code, form) : undefined),
  ReviewExtras: SendTestButton,
  Extras: PipDelivery,
};
