import { urlsAt } from '../addresses';
import { DEMO_LOGINS } from '../demoLogins';
import { deskClient } from '../desk/client';
import type { Backend } from '../stack/backend';
import { playCafe } from './cafe/playCafe';
import { playNeighbours } from './neighbours';
import { openStage } from './stage';

/** Fills an empty stack with a dozen New York shops and their past. */
export async function seedDemo({ services, offset, publicHost, withoutTriggers }: Backend) {
  const stage = await openStage(services, deskClient(urlsAt(offset, publicHost).desk).saveImage);
  const birthMonth = new Date(stage.now).getUTCMonth() + 1;
  const customer = await stage.addUser({ ...DEMO_LOGINS.customer, birthMonth });

  // A trigger would run the past's jobs on the present's clock.
  await withoutTriggers(async () => {
    await playCafe(stage, customer.id);
    await playNeighbours(stage, customer.id);
    await stage.serverAt(stage.now).sweep();
  });
}
