import type { ActivityEntry } from '@pipfold/domain/activity/model';
import { clsx } from 'clsx';
import { router } from 'expo-router';
import { View } from 'react-native';
import { ActivityRow } from '@/components/ActivityRow';
import { useOffice } from '@/lib/session/useOffice';
import { UndoButton } from '../scan/UndoButton';
import { useCashierName, useMemberName } from './queries';

/** Holds the name's line open while the name loads, so that the list does not jump. */
const BLANK = '\u00A0';

type Props = {
  entry: ActivityEntry;
  /** Off on the member's own page. */
  showMember?: boolean;
  inColumns?: boolean;
  now?: number;
};

/** An activity entry as the owner sees it: with its member, its cashier and Undo. */
export function LogRow({ entry, showMember = true, inColumns, now }: Props) {
  const { timeZone } = useOffice().channel;
  const member = useMemberName(entry) ?? BLANK;
  const cashier = useCashierName(entry);
  const openMember = () => router.push(`/office/member/${entry.userId}`);

  return (
    <ActivityRow
      {...{ entry, timeZone, cashier, inColumns, now }}
      member={showMember ? member : undefined}
      onPress={showMember && entry.userId ? openMember : undefined}
      trailing={
        <View className={clsx('pe-1', inColumns && 'w-14')}>
          <UndoButton entry={entry} />
        </View>
      }
    />
  );
}
