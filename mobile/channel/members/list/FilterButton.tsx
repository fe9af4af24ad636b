import type { Audience } from '@pipfold/domain/audiences/model';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useOffice } from '@/lib/session/useOffice';
import { AudienceFilters } from '../../audiences/AudienceFilters';
import { SaveAudience } from '../../audiences/SaveAudience';
import { useAudienceSize } from '../../audiences/useAudienceSize';
import { ToolButton } from './ToolButton';

type Props = { value: Audience; onChange: (audience: Audience) => void };

/** Opens all the filters. Until they are applied only a count is read, not a list for each change. */
export function FilterButton({ value, onChange }: Props) {
  const { t } = useTranslation();
  const { isOwner } = useOffice();
  const [edited, setEdited] = useState<Audience | null>(null);
  const chosen = edited ?? value;
  const size = useAudienceSize(isOwner ? edited : null).data;

  function apply(audience: Audience) {
    onChange(audience);
    setEdited(null);
  }

  return (
    <>
      <ToolButton
        icon={SlidersHorizontal}
        label={t('members.filter')}
        selected={value !== 'all'}
        onPress={() => setEdited(value)}
      />
      <Sheet
        open={edited !== null}
        onClose={() => setEdited(null)}
        title={t('members.filterTitle')}
        footer={
          <>
            <Button label={t('common.clear')} variant="secondary" onPress={() => apply('all')} />
            <Button
              label={size ? t('members.show', { count: size.count }) : t('members.showMembers')}
              onPress={() => apply(chosen)}
              className="flex-1"
            />
          </>
        }
      >
        <AudienceFilters value={chosen} onChange={setEdited} />
        {isOwner && <SaveAudience audience={chosen} />}
      </Sheet>
    </>
  );
}
