import type { LucideIcon } from 'lucide-react-native';
import type { Action } from '@/components/ui/action';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useIsWide } from '@/components/ui/useIsWide';

type Props = Action & { icon: LucideIcon; primary?: boolean; selected?: boolean };

/** An icon on a phone, and a labelled button where there is room. */
export function ToolButton({ primary, selected, ...action }: Props) {
  const isWide = useIsWide();
  if (!isWide)
    return <IconButton {...action} variant={primary ? 'primary' : 'surface'} selected={selected} />;
  if (primary) return <Button {...action} />;
  return <Button {...action} variant={selected ? 'tinted' : 'secondary'} />;
}
