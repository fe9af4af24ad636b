import { STAMP_ICONS, type StampIcon } from '@pipfold/domain/stamps/model';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { stampIcons } from '@/components/stampIcons';
import { Choice } from '@/components/ui/Choice';
import { Grid } from '@/components/ui/Grid';
import { Icon } from '@/components/ui/Icon';
import { OptionGroup } from '@/components/ui/OptionGroup';

type Props = { value: StampIcon; onChange: (icon: StampIcon) => void };

/** The pictures that a stamp can have, as tiles. */
export function StampIconPicker({ value, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <OptionGroup label={t('stamps.icon')}>
      <Grid minItemWidth={44} maxColumns={6} gap={8}>
        {STAMP_ICONS.map((icon) => (
          <Choice
            key={icon}
            role="radio"
            aria-label={t(`stamps.icons.${icon}`)}
            checked={icon === value}
            onPress={() => onChange(icon)}
            className={clsx(
              'h-[52px] items-center justify-center rounded-input border active:opacity-70',
              icon === value ? 'border-accent bg-accent-tint' : 'border-line bg-surface',
            )}
          >
            <Icon icon={stampIcons[icon]} size={24} tone={icon === value ? 'accent' : 'ink'} />
          </Choice>
        ))}
      </Grid>
    </OptionGroup>
  );
}
