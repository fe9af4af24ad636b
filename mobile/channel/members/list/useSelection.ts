import { MEMBER_LIMITS, type ListedMember } from '@pipfold/domain/members/model';
import { differenceBy, unionBy } from 'es-toolkit';
import { t } from 'i18next';
import { useState } from 'react';
import { toast } from '@/components/ui/toast';

const idOf = (member: ListedMember) => member.id;

/** The members who are ticked. They stay ticked from one search to the next. */
export function useSelection() {
  const [selected, setSelected] = useState<ListedMember[] | null>(null);
  const members = selected ?? [];
  const ids = new Set(members.map(idOf));

  function set(some: ListedMember[], isSelected: boolean) {
    const limit = MEMBER_LIMITS.selected;
    const next = isSelected ? unionBy(members, some, idOf) : differenceBy(members, some, idOf);
    if (next.length > limit) toast(t('members.select.limit', { limit }));
    setSelected(next.length > 0 ? next.slice(0, limit) : null);
  }

  return {
    members,
    isActive: selected !== null,
    has: (member: ListedMember) => ids.has(member.id),
    set,
    start: () => setSelected([]),
    stop: () => setSelected(null),
  };
}

export type Selection = ReturnType<typeof useSelection>;
