// Applies a provider's build settings to app.json; see docs/phone-app.md.
import type { ConfigContext, ExpoConfig } from 'expo/config';
import permissionTexts from './src/localization/permissions/en.json';

/** The system verifies links only for an HTTPS host on the default port. */
function getLinkHost(serverUrl = ''): string | undefined {
  if (!serverUrl) return undefined;
  const url = URL.parse(serverUrl);
  if (!url || !['https:', 'http:'].includes(url.protocol)) {
    throw new Error(
      `EXPO_PUBLIC_SERVER_URL is "${serverUrl}"; expected a URL such as https://sagitta.example.org`,
    );
  }
  return url.protocol === 'https:' && !url.port ? url.hostname : undefined;
}

export default function buildConfig({
  config,
}: ConfigContext): Partial<ExpoConfig> {
  const settings = process.env;
  const linkHost = getLinkHost(settings.EXPO_PUBLIC_SERVER_URL);
  const buildNumber = settings.APP_BUILD_NUMBER || '1';
  if (!/^[1-9]\d*$/.test(buildNumber)) {
    throw new Error(
      `APP_BUILD_NUMBER is "${buildNumber}"; expected a positive integer`,
    );
  }
  return {
    ...config,
    ios: {
      ...config.ios,
      bundleIdentifier: settings.APP_IDENTIFIER || config.ios?.bundleIdentifier,
      appleTeamId: settings.APPLE_TEAM_ID || config.ios?.appleTeamId,
      buildNumber,
      infoPlist: { ...permissionTexts.ios, ...config.ios?.infoPlist },
      ...(linkHost && { associatedDomains: [`applinks:${linkHost}`] }),
    },
    android: {
      ...config.android,
      package: settings.APP_IDENTIFIER || config.android?.package,
      googleServicesFile:
        settings.GOOGLE_SERVICES_FILE || config.android?.googleServicesFile,
      versionCode: Number(buildNumber),
      ...(linkHost && {
        intentFilters: [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: linkHost, pathPrefix: '/app/' }],
          },
        ],
      }),
    },
  };
}
