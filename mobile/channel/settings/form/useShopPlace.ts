import type { ChannelForm } from '@pipfold/domain/channels/operations';
import { distanceKm, positionOf, type Position } from '@pipfold/domain/places/geo';
import type { Place } from '@pipfold/domain/places/model';
import { useMutation } from '@tanstack/react-query';
import { round } from 'es-toolkit';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { errorText } from '@/lib/api/errorText';
import { useOperation } from '@/lib/api/useOperation';
import { locate } from '@/lib/location/locate';
import { wayToAllow } from '@/lib/location/wayToAllow';

// A pin that moves further has left the area that was picked.
const ANOTHER_AREA_KM = 15;
const EDITED = { shouldDirty: true, shouldValidate: true };

/** The ways in which an owner says where the shop is: a place, the pin, or by standing in it. */
export function useShopPlace(form: UseFormReturn<ChannelForm>) {
  const { t } = useTranslation();

  function setPin({ lat, lng }: Position) {
    form.setValue('lat', round(lat, 6), EDITED);
    form.setValue('lng', round(lng, 6), EDITED);
  }

  function setPlace(place: Place) {
    setPin(place);
    form.setValue('area', place.label, EDITED);
    form.setValue('timeZone', place.timeZone, EDITED);
    form.setValue('currency', place.currency, EDITED);
  }

  const nameSpot = useOperation('places.nearest', {
    refreshes: false,
    onSuccess: (place, spot) => setPlace({ ...place, ...spot }),
  });

  /** Within the same area only the pin moves, so a zone or currency that the owner chose stays. */
  function move(from: Position | null, to: Position) {
    if (from && distanceKm(from, to) <= ANOTHER_AREA_KM) setPin(to);
    else nameSpot.mutate(to);
  }

  const pin = () => positionOf(form.getValues());
  const findDevice = useMutation({
    mutationFn: () => locate({ ask: true, precise: true }),
    onSuccess: ({ position }) => position && move(form.getValues('area') ? pin() : null, position),
  });
  const problem = findDevice.data?.problem;

  return {
    setPin,
    pick(place: Place) {
      findDevice.reset();
      nameSpot.reset();
      setPlace(place);
    },
    renameIfFarFrom: (before: Position) => move(before, pin()),
    placeAtDevice: () => findDevice.mutate(),
    isLocating: findDevice.isPending || nameSpot.isPending,
    remedy: wayToAllow(problem),
    failure: problem
      ? t(`explore.location.${problem}`)
      : nameSpot.error && errorText(nameSpot.error),
  };
}
