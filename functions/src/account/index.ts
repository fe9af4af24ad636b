import type { Area } from '../core/handler';
import { forgetDevice, registerDevice } from './device';
import { resetCode } from './memberCode';
import { requestCode } from './requestCode';
import { renameJob, saveProfile } from './saveProfile';
import { verifyCode } from './verifyCode';

export const account = {
  handlers: {
    requestCode,
    verifyCode,
    'account.serverTime': ({ now }) => Promise.resolve(now),
    'account.saveProfile': saveProfile,
    'account.registerDevice': registerDevice,
    'account.forgetDevice': forgetDevice,
    'account.resetCode': resetCode,
  },
  jobs: [renameJob],
} satisfies Area;
