import { distanceKm, positionOf, type Position } from '@pipfold/domain/places/geo';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { toast } from '@/components/ui/toast';
import { locate, type Located } from '@/lib/location/locate';
import { wayToAllow } from '@/lib/location/wayToAllow';

// A position wanders by a few metres, which is no reason to search again.
const MOVED_KM = 0.1;

/** The middle of a search. A place has its name, and a spot that the map was moved to has none. */
export type Origin = { center: Position; kind: 'device' | 'place' | 'spot'; name?: string };

const hasStayed = (before: Located | undefined, { position }: Located) =>
  before?.position && position && distanceKm(before.position, position) < MOVED_KM;

/** Where Explore looks: round the device, until the person chooses somewhere else. */
export function useOrigin() {
  const { t } = useTranslation();
  const [located, setLocated] = useState<Located>();
  const [chosen, setChosen] = useState<Origin>();
  const hasAsked = useRef(false);

  useFocusEffect(
    useCallback(() => {
      async function follow() {
        const ask = !hasAsked.current;
        hasAsked.current = true;
        const next = await locate({ ask });
        if (ask || next.position) setLocated((before) => (hasStayed(before, next) ? before : next));
      }
      void follow();
      const returns = AppState.addEventListener('change', (state) => {
        if (state === 'active') void follow();
      });
      return () => returns.remove();
    }, []),
  );

  const device = located?.position;
  const origin: Origin | undefined = chosen ?? (device && { center: device, kind: 'device' });

  return {
    origin,
    device,
    problem: located?.problem,
    lookAt: (place: Position & { name: string }) =>
      setChosen({ center: positionOf(place), kind: 'place', name: place.name }),
    lookAtSpot: (center: Position) => setChosen({ center, kind: 'spot' }),
    async lookAtDevice() {
      const next = await locate({ ask: true });
      if (next.problem) {
        const action = wayToAllow(next.problem);
        return toast(t(`explore.location.${next.problem}`), { tone: 'danger', action });
      }
      setLocated(next);
      setChosen(undefined);
    },
  };
}

export type Looking = ReturnType<typeof useOrigin>;
