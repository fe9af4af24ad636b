import { CameraView } from 'expo-camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Panel } from '@/components/ui/Panel';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useIsWide } from '@/components/ui/useIsWide';
import { useIsInView } from '@/lib/inView';
import { fixedColors } from '@/lib/theme/tokens';
import { useCamera } from './useCamera';

const CORNERS =
  'M2 24V14A12 12 0 0 1 14 2h10M76 2h10a12 12 0 0 1 12 12v10M98 76v10a12 12 0 0 1-12 12H76M24 98H14A12 12 0 0 1 2 86V76';

type Props = {
  /** Called again and again for as long as a code is in view. */
  onCode: (code: string) => void;
  checking: boolean;
};

/** The live camera, or why there is none. */
export function Viewfinder({ onCode, checking }: Props) {
  const { t } = useTranslation();
  const camera = useCamera();
  const isInView = useIsInView();
  const isWide = useIsWide();
  const [torch, setTorch] = useState(false);

  // In a browser the camera keeps the first handler that it was given.
  const latestOnCode = useRef(onCode);
  useEffect(() => {
    latestOnCode.current = onCode;
  });

  if (camera.state !== 'starting' && camera.state !== 'ready') {
    const why = camera.state === 'failed' ? 'failed' : 'denied';
    return (
      <Panel>
        <EmptyState
          compact
          icon={CameraOff}
          title={t(`scan.camera.${why}`)}
          message={t(`scan.camera.${why}Hint`)}
          action={{
            label: t(why === 'failed' ? 'common.retry' : 'scan.camera.allow'),
            onPress: camera.retry,
          }}
        />
      </Panel>
    );
  }

  return (
    <View className="max-h-[620px] min-h-[260px] grow items-center justify-center overflow-hidden rounded-sheet border border-line bg-black py-14">
      {camera.state === 'ready' && isInView && (
        <View aria-hidden className="absolute inset-0">
          <CameraView
            style={StyleSheet.absoluteFill}
            enableTorch={torch}
            barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
            onBarcodeScanned={({ data }) => latestOnCode.current(data)}
            onMountError={camera.fail}
          />
        </View>
      )}
      <View aria-hidden className="max-h-[240px] w-full flex-1">
        <Svg width="100%" height="100%" viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
          <Path
            d={CORNERS}
            fill="none"
            stroke={fixedColors.white}
            strokeWidth={1.75}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <View
        aria-live="polite"
        className="absolute bottom-3 max-w-[92%] flex-row items-center gap-2 rounded-sheet bg-surface px-4 py-2"
      >
        {checking && <Spinner />}
        <Text variant="label" className="shrink text-center">
          {t(checking ? 'scan.checking' : 'scan.aim')}
        </Text>
      </View>
      {/* A laptop has no light to turn on. */}
      {!isWide && (
        <View className="absolute end-3 top-3">
          <IconButton
            icon={Flashlight}
            label={t(torch ? 'scan.torchOff' : 'scan.torchOn')}
            selected={torch}
            onPress={() => setTorch(!torch)}
          />
        </View>
      )}
    </View>
  );
}
