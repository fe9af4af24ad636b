import { randomUUID } from 'node:crypto';
import { createFunctions } from '@pipfold/functions/createFunctions';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import { devServices } from './devServices';

const { PIPFOLD_PORT_OFFSET = 0, PIPFOLD_PUBLIC_HOST } = process.env;
const services = devServices(Number(PIPFOLD_PORT_OFFSET), PIPFOLD_PUBLIC_HOST);
const product = createFunctions(services);

export const functions = {
  ...product,

  /** The emulator never fires a schedule, so the desk calls this in its place. */
  runSweep: onCall({ timeoutSeconds: 540 }, () =>
    product.sweep.run({ scheduleTime: new Date().toISOString() }),
  ),

  /** The floors that benchmarks compare real operations with. */
  baselineEmpty: onCall(() => ({})),
  baselineTransaction: onCall(async () => {
    const firestore = getFirestore(services.app);
    const ref = firestore.collection('baseline').doc(randomUUID());
    await firestore.runTransaction(async (transaction) => {
      transaction.set(ref, { existed: (await transaction.get(ref)).exists });
    });
  }),
};
