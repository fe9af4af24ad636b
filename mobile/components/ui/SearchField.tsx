import { clsx } from 'clsx';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View, type TextInputProps } from 'react-native';
import { useColors } from '@/lib/theme/useColors';
import { BareInput } from './BareInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { INPUT_TEXT } from './inputStyles';

type Props = Omit<TextInputProps, 'value' | 'onChange' | 'onChangeText'> & {
  label: string;
  value: string;
  onChange: (value: string) => void;
};

/** A search box with a button that clears it. */
export function SearchField({ label, value, onChange, className, ...input }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View
      className={clsx(
        'min-h-12 flex-row items-center rounded-panel border border-line bg-surface ps-3.5 web:focus-within:border-ink',
        className,
      )}
    >
      <Icon icon={Search} size={18} tone="muted" />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className={clsx(INPUT_TEXT, 'flex-1 px-2.5 py-3')}
        {...input}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          variant="plain"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
