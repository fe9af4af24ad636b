import { TIERS, type Tier } from '@pipfold/domain/members/model';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/ui/Field';
import { Segmented } from '@/components/ui/Segmented';

type Props = { value: Tier | null; onChange: (tier: Tier) => void; error?: string };

/** The three tiers, side by side. */
export function TierChoice({ value, onChange, error }: Props) {
  const { t } = useTranslation();
  const label = t('members.column.tier');
  return (
    <Field label={label} hint={t('members.detail.tierHint')} error={error}>
      <Segmented
        label={label}
        options={TIERS.map((tier) => ({ value: tier, label: t(`common.tier.${tier}`) }))}
        value={value}
        onChange={(tier) => tier && onChange(tier)}
      />
    </Field>
  );
}
