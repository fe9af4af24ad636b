import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { fixedColors } from '@/lib/theme/tokens';

// Four modules on each side of a 25-module code; longer values get more.
const QUIET_SHARE = 4 / 33;

type Props = { value: string; label: string; size?: number };

/** A QR code, black on white with a quiet zone in both themes, so that any scanner reads it. */
export function QrCode({ value, label, size = 220 }: Props) {
  const quietZone = Math.round(size * QUIET_SHARE);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      accessibilityIgnoresInvertColors
      className="self-center rounded-panel bg-white"
      style={{ padding: quietZone }}
    >
      <QRCode
        value={value}
        size={size - 2 * quietZone}
        color={fixedColors.black}
        backgroundColor={fixedColors.white}
      />
    </View>
  );
}
