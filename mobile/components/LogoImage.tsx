import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

export type LogoImageProps = { url: string; onLoad: () => void };

/** A logo that fills its tile. It is cached on disk, so it shows offline too. */
export function LogoImage({ url, onLoad }: LogoImageProps) {
  return <Image source={url} recyclingKey={url} onLoad={onLoad} style={StyleSheet.absoluteFill} />;
}
