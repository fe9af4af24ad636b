export const BROOKLYN = { lat: 40.6501, lng: -73.94958 };

/** A spot so many kilometres north and east of the middle of Brooklyn. */
export const fromBrooklyn = (north, east = 0) => ({
  lat: BROOKLYN.lat + north / 111.195,
  lng: BROOKLYN.lng + east / 84.364,
});

/** Options for a device that shares its location. */
export const standingAt = ({ lat, lng }) => ({
  permissions: ['geolocation'],
  geolocation: { latitude: lat, longitude: lng },
});

export const shopMap = (page) => page.getByRole('group', { name: 'Map of nearby shops' });

export const marker = (page, name) => shopMap(page).getByRole('button', { name, exact: true });

/** Drags with the mouse from the middle of `target`. */
export async function drag(target, right, down) {
  const { mouse } = target.page();
  await target.hover();
  const { x, y, width, height } = await target.boundingBox();
  await mouse.down();
  await mouse.move(x + width / 2 + right, y + height / 2 + down, { steps: 6 });
  await mouse.up();
}
