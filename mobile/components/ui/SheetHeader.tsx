import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';

type Props = { title: string; onClose: () => void };

/** A sheet's title and its Close button. */
export function SheetHeader({ title, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <View className="-me-2.5 flex-row items-center gap-2">
      <Text variant="title" role="heading" aria-level={2} className="flex-1">
        {title}
      </Text>
      <IconButton icon={X} variant="plain" label={t('common.close')} onPress={onClose} />
    </View>
  );
}
