import { blankPip, pipForm } from '@pipfold/domain/pips/draft';
import { isRefusal } from '@pipfold/domain/refusals';
import { t } from 'i18next';
import { categoryIcons } from '@/components/categoryIcons';
import type { KindUi } from '../kindUi';
import { couponFixFor } from './couponFixFor';
import { DeliveryStep } from './DeliveryStep';
import { MessageStep } from './MessageStep';
import { PipPreview } from './PipPreview';
import { PipDelivery } from './results/PipDelivery';
import { SendTestButton } from './SendTestButton';

export const pipUi: KindUi<'pip'> = {
  kind: 'pip',
  blank: blankPip,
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
  facts: ({ category }) => [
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
