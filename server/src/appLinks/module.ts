import { appLinkRoutes } from '@sagitta/core/appLinks/routes.ts';
import { implementRoute } from '../infrastructure/http/implementRoute.ts';
import type { DomainModule } from '../services.ts';

export const appLinkModule: DomainModule = {
  routes: [
    implementRoute(appLinkRoutes.getAppleAppSiteAssociation, ({ services }) => {
      const appId = services.config.IOS_APP_ID;
      // Share links (/s/) stay in the browser: their recipients have no account.
      const components = [{ '/': '/app/*' }];
      return {
        applinks: { details: appId ? [{ appIDs: [appId], components }] : [] },
      };
    }),
    implementRoute(appLinkRoutes.getAndroidAssetLinks, ({ services }) => {
      const { ANDROID_PACKAGE, ANDROID_CERTIFICATE_FINGERPRINTS } =
        services.config;
      if (ANDROID_CERTIFICATE_FINGERPRINTS.length === 0) return [];
      return [
        {
          relation: ['delegate_permission/common.handle_all_urls'],
          target: {
            namespace: 'android_app',
            package_name: ANDROID_PACKAGE,
            sha256_cert_fingerprints: ANDROID_CERTIFICATE_FINGERPRINTS,
          },
        },
      ];
    }),
  ],
};
