import { clsx } from 'clsx';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

type Props = { url: string; className: string };

/** A picture that adorns the text beside it, cropped to the box that `className` gives. */
export function Picture({ url, className }: Props) {
  return (
    <View aria-hidden className={clsx('overflow-hidden bg-sunken', className)}>
      <Image
        source={url}
        recyclingKey={url}
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
