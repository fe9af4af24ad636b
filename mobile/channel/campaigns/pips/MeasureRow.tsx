import { TRIAL } from '@pipfold/domain/pips/lift';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAudienceSize } from '@/channel/audiences/useAudienceSize';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { formatPercent } from '@/lib/format/numbers';
import type { StepProps } from '../kindUi';

/** The switch that holds part of the audience back, or the reason why it cannot. */
export function MeasureRow({ form: { control, setValue } }: StepProps<'pip'>) {
  const { t } = useTranslation();
  const [audience, isPublic, measured] = useWatch({
    control,
    name: ['audience', 'isPublic', 'measured'],
  });
  const size = useAudienceSize(audience).data?.count ?? 0;
  const limit = TRIAL.leastAudience;

  function whyNot() {
    if (isPublic) return t('refusals.publicCannotBeMeasured');
    return size < limit ? t('pips.editor.measureNeeds', { limit }) : null;
  }

  const obstacle = whyNot();
  return (
    <SwitchRow
      icon={FlaskConical}
      title={t('pips.editor.measure')}
      subtitle={
        obstacle ?? t('pips.editor.measureHint', { share: formatPercent(TRIAL.heldBackShare) })
      }
      value={measured}
      disabled={obstacle !== null && !measured}
      onChange={(value) => setValue('measured', value)}
    />
  );
}
