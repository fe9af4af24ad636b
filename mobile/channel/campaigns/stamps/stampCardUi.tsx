import { BLANK_STAMP_CARD, stampCardForm } from '@pipfold/domain/stamps/draft';
import { t } from 'i18next';
import Gift from 'lucide-react-native/icons/gift';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Stamp from 'lucide-react-native/icons/stamp';
import { AudiencePicker } from '@/channel/audiences/AudiencePicker';
import { FormField } from '@/components/ui/FormField';
import { formatNumber } from '@/lib/format/numbers';
import type { KindUi, StepProps } from '../kindUi';
import { StampCardPreview } from './StampCardPreview';
import { StampFields } from './StampFields';
import { WordingFields } from './WordingFields';

const LIKELY_ICON = {
  food: 'coffee',
  beauty: 'sparkles',
  retail: 'bag',
  fitness: 'dumbbell',
  services: 'star',
  other: 'star',
} as const;

const AudienceField = ({ form }: StepProps<'stampCard'>) => (
  <FormField control={form.control} name="audience">
    {({ value, onChange, error }) => (
      <AudiencePicker value={value} onChange={onChange} error={error} />
    )}
  </FormField>
);

export const stampCardUi: KindUi<'stampCard'> = {
  kind: 'stampCard',
  blank: ({ category }) => ({ ...BLANK_STAMP_CARD, icon: LIKELY_ICON[category] }),
  schema: () => stampCardForm,
  steps: () => [
    { title: t('stamps.steps.card'), fields: ['title', 'reward'], Fields: WordingFields },
    {
      title: t('stamps.steps.stamps'),
      fields: ['stampsRequired', 'icon', 'expiryDays'],
      Fields: StampFields,
    },
    { title: t('stamps.steps.audience'), fields: ['audience'], Fields: AudienceField },
  ],
  Preview: StampCardPreview,
  facts: ({ stampsRequired, reward, expiryDays }) => [
    { icon: Stamp, label: t('stamps.required'), value: formatNumber(stampsRequired) },
    { icon: Gift, label: t('stamps.reward'), value: reward },
    {
      icon: Hourglass,
      label: t('stamps.expiry'),
      value: expiryDays === null ? t('stamps.never') : t('stamps.lasts', { count: expiryDays }),
    },
  ],
};
