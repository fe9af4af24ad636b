import { Pressable, type PressableProps } from 'react-native';
import { pressOnSpace } from '@/lib/platform/controlProps';

type Props = Omit<PressableProps, 'role' | 'onPress'> & {
  role: 'radio' | 'checkbox' | 'switch';
  checked: boolean;
  onPress: () => void;
};

/** The behaviour that radios, checkboxes and switches share, without a look. */
export function Choice({ checked, onPress, ...props }: Props) {
  return (
    <Pressable
      aria-checked={checked}
      onPress={() => onPress()}
      {...pressOnSpace(onPress)}
      {...props}
    />
  );
}
