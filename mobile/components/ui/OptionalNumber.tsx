import type { ComponentProps } from 'react';
import { RowGroup } from './RowGroup';
import { Stepper } from './Stepper';
import { SwitchRow } from './SwitchRow';

type Props = Omit<ComponentProps<typeof Stepper>, 'value' | 'onChange'> & {
  toggle: Pick<ComponentProps<typeof SwitchRow>, 'title' | 'subtitle' | 'icon'>;
  value: number | null;
  onChange: (value: number | null) => void;
  /** Where the number starts when it is switched on. */
  suggested: number;
};

/** A switch that, while it is on, asks for a whole number. */
export function OptionalNumber({ toggle, value, onChange, suggested, ...stepper }: Props) {
  return (
    <RowGroup>
      <SwitchRow
        {...toggle}
        value={value !== null}
        onChange={(on) => onChange(on ? suggested : null)}
      />
      {value !== null && <Stepper {...stepper} className="p-4" value={value} onChange={onChange} />}
    </RowGroup>
  );
}
