import type { ActivityEntry } from '@pipfold/domain/activity/model';
import { isUndoable } from '@pipfold/domain/counter/undo';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { toast } from '@/components/ui/toast';
import type { Undoable } from './till';
import { UndoSheet } from './UndoSheet';

type Props = { entry: ActivityEntry };

/** The owner's Undo for a line of the activity log, where that line can be undone. */
export function UndoButton({ entry }: Props) {
  const { t } = useTranslation();
  // The entry itself is kept, because a list may hand this row another one meanwhile.
  const [asking, setAsking] = useState<Undoable | null>(null);
  if (!isUndoable(entry) || entry.undone || !entry.userId) return null;

  return (
    <>
      <IconButton
        icon={Undo2}
        variant="plain"
        label={t(`scan.undo.${entry.kind}.named`, { title: entry.title })}
        onPress={() => setAsking(entry)}
      />
      {asking && (
        <UndoSheet
          action={asking}
          onClose={() => setAsking(null)}
          onUndone={() => toast(t(`scan.undo.${asking.kind}.done`))}
        />
      )}
    </>
  );
}
