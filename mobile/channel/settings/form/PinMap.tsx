import type { Brand } from '@pipfold/domain/channels/model';
import type { Position } from '@pipfold/domain/places/geo';
import Check from 'lucide-react-native/icons/check';
import Move from 'lucide-react-native/icons/move';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MapView } from '@/components/map/MapView';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

const FIRST_VIEW_KM = 1.5;

type Props = {
  shop: Brand;
  value: Position;
  onChange: (position: Position) => void;
  /** Called with where the pin was before, once the owner has finished moving it. */
  onPlaced: (before: Position) => void;
};

/** A shop's pin. The map moves under it only when asked, so scrolling the form cannot shift it. */
export function PinMap({ shop, value, onChange, onPlaced }: Props) {
  const { t } = useTranslation();
  const [radiusKm, setRadiusKm] = useState(FIRST_VIEW_KM);
  const [movingFrom, setMovingFrom] = useState<Position>();

  function toggleMoving() {
    if (movingFrom) onPlaced(movingFrom);
    setMovingFrom(movingFrom ? undefined : value);
  }

  return (
    <View className="gap-1.5">
      <MapView
        label={t('channel.form.pinMap')}
        area={{ center: value, radiusKm }}
        onMove={
          movingFrom &&
          ((area) => {
            setRadiusKm(area.radiusKm);
            onChange(area.center);
          })
        }
        className="h-[260px]"
        pin={shop}
      >
        <Button
          label={t(movingFrom ? 'common.done' : 'channel.form.movePin')}
          icon={movingFrom ? Check : Move}
          variant={movingFrom ? 'primary' : 'secondary'}
          size="sm"
          onPress={toggleMoving}
          className="m-2.5 self-end"
        />
      </MapView>
      <Text variant="caption" tone="muted" aria-live="polite">
        {movingFrom
          ? t('channel.form.pinMoving')
          : t('channel.form.pinAt', { latitude: value.lat, longitude: value.lng })}
      </Text>
    </View>
  );
}
