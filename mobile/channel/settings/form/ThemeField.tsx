import { CARD_THEMES, type CardTheme } from '@pipfold/domain/channels/model';
import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Choice } from '@/components/ui/Choice';
import { Icon } from '@/components/ui/Icon';
import { OptionGroup } from '@/components/ui/OptionGroup';
import { useCardColors } from '@/lib/theme/useColors';

type Props = { value: CardTheme; onChange: (theme: CardTheme) => void };

/** The colours that a channel's card can have. */
export function ThemeField(props: Props) {
  const { t } = useTranslation();
  return (
    <OptionGroup label={t('channel.form.theme')}>
      <View className="flex-row flex-wrap">
        {CARD_THEMES.map((theme) => (
          <Swatch key={theme} theme={theme} value={props.value} onChange={props.onChange} />
        ))}
      </View>
    </OptionGroup>
  );
}

function Swatch({ theme, value, onChange }: Props & { theme: CardTheme }) {
  const { t } = useTranslation();
  const { face, ink } = useCardColors(theme);
  const checked = theme === value;

  return (
    <Choice
      role="radio"
      aria-label={t(`channel.themes.${theme}`)}
      checked={checked}
      onPress={() => onChange(theme)}
      className={clsx(
        'size-[44px] rounded-full border-2 p-[2px] active:opacity-70',
        checked ? 'border-accent' : 'border-transparent',
      )}
    >
      <View
        className="flex-1 items-center justify-center rounded-full"
        style={{ backgroundColor: face }}
      >
        {checked && <Icon icon={Check} size={18} color={ink} strokeWidth={2.5} />}
      </View>
    </Choice>
  );
}
