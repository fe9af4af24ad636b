import type { Position } from '@pipfold/domain/places/geo';
import { SECOND } from '@pipfold/domain/time';
import { withTimeout } from 'es-toolkit';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

const PATIENCE = 15 * SECOND;

type LocationProblem = 'denied' | 'unavailable';

export type Located =
  { position: Position; problem?: undefined } | { position?: undefined; problem: LocationProblem };

type Options = {
  /** Whether to ask for permission where it has not been given. */
  ask: boolean;
  precise?: boolean;
};

/** Where the device is, or why that is unknown. Keep the answer in memory only. */
export async function locate({ ask, precise }: Options): Promise<Located> {
  try {
    const permission = ask ? requestForegroundPermissionsAsync : getForegroundPermissionsAsync;
    if (!(await permission()).granted) return { problem: 'denied' };

    // Without `maximumAge`, a browser is allowed to answer with a position of any age.
    const options = { accuracy: precise ? Accuracy.High : Accuracy.Balanced, maximumAge: 0 };
    const { coords } = await withTimeout(() => getCurrentPositionAsync(options), PATIENCE);
    return { position: { lat: coords.latitude, lng: coords.longitude } };
  } catch {
    return { problem: 'unavailable' };
  }
}
