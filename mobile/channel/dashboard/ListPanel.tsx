import type { ReactNode } from 'react';
import type { Action } from '@/components/ui/action';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';

type Props = { title: string; action: Action; children: ReactNode };

/** The first few rows of a list, under its title and the way to the rest. */
export function ListPanel({ title, action, children }: Props) {
  return (
    <RowGroup className="grow">
      <Section title={title} action={action} className="p-4" />
      {children}
    </RowGroup>
  );
}
