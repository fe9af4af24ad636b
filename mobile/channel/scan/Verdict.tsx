import { clsx } from 'clsx';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TONES } from '@/components/ui/tones';
import { useOffice } from '@/lib/session/useOffice';
import type { Outcome } from './till';
import { verdictOf } from './verdictOf';

const ICONS = { success: CircleCheck, danger: CircleX, warning: TriangleAlert, info: Undo2 };
const LONGEST_HEADLINE = 20;

type Props = { outcome: Outcome; guestName?: string; busy: boolean };

/** The result of a scan or a tap, as one block of colour. */
export function Verdict({ outcome, guestName, busy }: Props) {
  const { t } = useTranslation();
  const { tone, title, detail, retry } = verdictOf(outcome, useOffice().channel.timeZone);
  // iOS has no live regions.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title, outcome]);

  return (
    <View className={clsx('min-h-36 justify-center gap-3 rounded-sheet p-4', TONES[tone].solid)}>
      <View role="alert" className="flex-row items-center gap-2.5">
        <Icon icon={ICONS[tone]} size={38} tone="on-accent" />
        <View className="flex-1 gap-0.5">
          {guestName ? (
            <Text variant="label" tone="on-accent" numberOfLines={1}>
              {guestName}
            </Text>
          ) : null}
          <Text variant={title.length > LONGEST_HEADLINE ? 'title' : 'display'} tone="on-accent">
            {title}
          </Text>
          {detail ? <Text tone="on-accent">{detail}</Text> : null}
        </View>
      </View>
      {retry && (
        <Button label={t('common.retry')} variant="secondary" loading={busy} onPress={retry} />
      )}
    </View>
  );
}
