import { distanceKm, type Position } from '@pipfold/domain/places/geo';
import { useEffect, useState } from 'react';
import { locate } from '@/lib/location/locate';

/** How far away something is, if the person already shares their location. It never asks. */
export function useDistanceTo(destination: Position) {
  const [device, setDevice] = useState<Position>();
  useEffect(() => void locate({ ask: false }).then(({ position }) => setDevice(position)), []);
  return device && distanceKm(device, destination);
}
