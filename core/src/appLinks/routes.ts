import { z } from 'zod';
import { defineRoute } from '../api/defineRoute.ts';

export const appLinkRoutes = {
  getAppleAppSiteAssociation: defineRoute({
    method: 'GET',
    path: '/.well-known/apple-app-site-association',
    summary: "Name the iOS app that may open this server's links",
    access: 'public',
    response: z.object({
      applinks: z.object({
        details: z.array(
          z.object({
            appIDs: z.array(z.string()),
            components: z.array(z.object({ '/': z.string() })),
          }),
        ),
      }),
    }),
  }),
  getAndroidAssetLinks: defineRoute({
    method: 'GET',
    path: '/.well-known/assetlinks.json',
    summary: "Name the Android app that may open this server's links",
    access: 'public',
    response: z.array(
      z.object({
        relation: z.array(z.string()),
        target: z.object({
          namespace: z.string(),
          package_name: z.string(),
          sha256_cert_fingerprints: z.array(z.string()),
        }),
      }),
    ),
  }),
};
