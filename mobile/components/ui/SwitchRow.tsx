import type { LucideIcon } from 'lucide-react-native';
import { ListRow } from './ListRow';
import { Toggle, type ToggleProps } from './Toggle';

type Props = Omit<ToggleProps, 'label'> & { title: string; subtitle?: string; icon?: LucideIcon };

/** A setting that is on or off. */
export function SwitchRow({ title, subtitle, icon, value, onChange, disabled }: Props) {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      icon={icon}
      trailing={<Toggle label={title} value={value} onChange={onChange} disabled={disabled} />}
    />
  );
}
