import type { Point, Position } from '@pipfold/domain/places/geo';
import { toScreen, type Camera } from '@/components/map/camera';

// In pixels. Markers that are closer both across and down would cover each other.
const APART = 42;

/** Shops that share one marker. It stands where the first of them does. */
export type ShopGroup<Shop> = [first: Shop, ...others: Shop[]];

/** Puts each shop with the first earlier one whose marker would cover its own. */
export function groupShops<Shop extends Position>(shops: Shop[], camera: Camera) {
  const markers: { at: Point; group: ShopGroup<Shop> }[] = [];
  for (const shop of shops) {
    const [x, y] = toScreen(camera, shop);
    const over = markers.find(
      ({ at }) => Math.abs(at[0] - x) < APART && Math.abs(at[1] - y) < APART,
    );
    if (over) over.group.push(shop);
    else markers.push({ at: [x, y], group: [shop] });
  }
  return markers.map(({ group }) => group);
}
