import type { LogoImageProps } from './LogoImage';

/** A logo that fills its tile. The browser caches it, so start-up can do without expo-image. */
export function LogoImage({ url, onLoad }: LogoImageProps) {
  return (
    <img
      key={url}
      src={url}
      alt=""
      onLoad={onLoad}
      onError={({ currentTarget }) => (currentTarget.hidden = true)}
      className="absolute inset-0 size-full object-cover"
    />
  );
}
