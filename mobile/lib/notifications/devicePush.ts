import type { AppServices } from '../services';
import { readDeviceToken } from './system';

/** The phone's side of push. It becomes `available` when the server is given a vendor to send with. */
export const devicePush: AppServices['push'] = { available: false, register: readDeviceToken };
