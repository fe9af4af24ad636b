import { CATEGORIES, type Category } from '@pipfold/domain/channels/model';
import { clsx } from 'clsx';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { categoryIcons } from '@/components/categoryIcons';
import { Choice } from '@/components/ui/Choice';
import { Grid } from '@/components/ui/Grid';
import { Icon } from '@/components/ui/Icon';
import { OptionGroup } from '@/components/ui/OptionGroup';
import { Text } from '@/components/ui/Text';

type Props = {
  value: Category | undefined;
  onChange: (category: Category) => void;
  error?: string;
  ref: Ref<View>;
};

/** The kinds of shop, as tiles. */
export function CategoryField({ value, onChange, error, ref }: Props) {
  const { t } = useTranslation();
  return (
    <View ref={ref} tabIndex={-1}>
      <OptionGroup label={t('channel.form.category')} error={error}>
        <Grid minItemWidth={88} maxColumns={3} gap={8}>
          {CATEGORIES.map((category) => {
            const checked = category === value;
            const tone = checked ? 'accent' : 'ink';
            return (
              <Choice
                key={category}
                role="radio"
                checked={checked}
                onPress={() => onChange(category)}
                className={clsx(
                  'min-h-11 flex-row items-center justify-center gap-1.5 rounded-input border px-1 active:opacity-70',
                  checked ? 'border-accent bg-accent-tint' : 'border-line bg-surface',
                )}
              >
                <Icon icon={categoryIcons[category]} size={18} tone={tone} />
                <Text variant="label" tone={tone} className="shrink">
                  {t(`common.category.${category}`)}
                </Text>
              </Choice>
            );
          })}
        </Grid>
      </OptionGroup>
    </View>
  );
}
