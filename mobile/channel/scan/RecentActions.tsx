import { UNDO_WINDOW } from '@pipfold/domain/counter/undo';
import { SECOND } from '@pipfold/domain/time';
import Stamp from 'lucide-react-native/icons/stamp';
import TicketCheck from 'lucide-react-native/icons/ticket-check';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useNow } from '@/lib/data/useNow';
import type { RecentAction } from './till';

const ICONS = { stamped: Stamp, redeemed: TicketCheck };

type Props = { actions: RecentAction[]; onUndo: (action: RecentAction) => void };

/** What this till can still take back, after the customer has walked away. */
export function RecentActions({ actions, onUndo }: Props) {
  const { t } = useTranslation();
  const now = useNow(5 * SECOND);
  const undoable = actions.filter(({ at }) => now - at <= UNDO_WINDOW);
  if (undoable.length === 0) return null;

  return (
    <Section title={t('scan.undo.recent')} className="mt-2">
      <RowGroup>
        {undoable.map((action) => (
          <ListRow
            key={action.id}
            icon={ICONS[action.kind]}
            title={action.displayName}
            subtitle={t(`scan.undo.${action.kind}.row`, { title: action.title })}
            trailing={
              <Button
                size="sm"
                variant="ghost"
                label={t('common.undo')}
                aria-label={t(`scan.undo.${action.kind}.named`, { title: action.title })}
                onPress={() => onUndo(action)}
              />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
