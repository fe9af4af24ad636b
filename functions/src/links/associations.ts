import type { ServerConfig } from '../core/services';

/** The files that let a phone open our links in the app, by path. One that is not set up is null. */
export const associationFiles = ({ ios, android }: ServerConfig) =>
  new Map<string, object | null>([
    [
      '/.well-known/apple-app-site-association',
      ios && { applinks: { details: [{ appIDs: [ios.appId], components: [{ '/': '/l/*' }] }] } },
    ],
    [
      '/.well-known/assetlinks.json',
      android && [
        {
          relation: ['delegate_permission/common.handle_all_urls'],
          target: {
            namespace: 'android_app',
            package_name: android.packageName,
            sha256_cert_fingerprints: android.certFingerprints,
          },
        },
      ],
    ],
  ]);
