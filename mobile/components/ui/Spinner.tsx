import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/useColors';
import { useReducedMotion } from './useReducedMotion';

type Props = { tone?: ColorName };

/** Shows a short wait where a skeleton would not fit. */
export function Spinner({ tone = 'accent' }: Props) {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={useColors()[tone]}
      animating={!useReducedMotion()}
      hidesWhenStopped={false}
    />
  );
}
