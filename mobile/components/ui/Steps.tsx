import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from './Text';

type Props = { steps: readonly string[]; current: number; onSelect?: (index: number) => void };

/** Where an editor stands. Steps already done can be opened again. */
export function Steps({ steps, current, onSelect }: Props) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-1.5">
      {steps.map((name, index) => (
        <Pressable
          key={name}
          role="button"
          aria-label={t('common.step', { number: index + 1, total: steps.length, name })}
          aria-current={index === current ? 'step' : undefined}
          disabled={!onSelect || index >= current}
          onPress={() => onSelect?.(index)}
          className="min-h-11 shrink grow gap-2 pt-2 active:opacity-60"
        >
          <View className={clsx('h-1 rounded-full', index <= current ? 'bg-accent' : 'bg-line')} />
          <Text
            variant="caption"
            weight="medium"
            tone={index === current ? 'accent' : 'muted'}
            numberOfLines={1}
          >
            {name}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
