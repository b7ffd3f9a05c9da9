import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { PUSH_PLATFORMS } from '@sagitta/core/push/schemas.ts';
import type { Config } from '../config.ts';
import type { Clock } from '../infrastructure/clock.ts';
import { SettingsError } from '../infrastructure/startupErrors.ts';
import { ApnsGateway } from './gateways/ApnsGateway.ts';
import { FcmGateway, serviceAccountSchema } from './gateways/FcmGateway.ts';
import { WebPushGateway } from './gateways/WebPushGateway.ts';
import type { PushSender } from './PushSender.ts';

/** Returns undefined unless all of the settings are set. The first one holds the key. */
function createGateway<Name extends keyof Config, Gateway>(
  config: Partial<Config>,
  names: [Name, ...Name[]],
  buildGateway: (settings: Record<Name, string>) => Gateway,
): Gateway | undefined {
  if (names.some((name) => config[name] === undefined)) return undefined;
  try {
    return buildGateway(config as Record<Name, string>);
  } catch {
    throw new SettingsError({
      [names[0]]: 'the key is unreadable or malformed',
    });
  }
}

/** Each platform is off until its settings are present. */
export function createPushSender(
  config: Partial<Config>,
  clock: Clock,
): PushSender & Disposable {
  const gateways = {
    ios: createGateway(
      config,
      [
        'APNS_KEY_FILE',
        'APNS_KEY_ID',
        'APNS_TEAM_ID',
        'APNS_BUNDLE_ID',
        'APNS_URL',
      ],
      (settings) =>
        new ApnsGateway(
          {
            url: settings.APNS_URL,
            privateKey: createPrivateKey(readFileSync(settings.APNS_KEY_FILE)),
            keyId: settings.APNS_KEY_ID,
            teamId: settings.APNS_TEAM_ID,
            bundleId: settings.APNS_BUNDLE_ID,
          },
          clock,
        ),
    ),
    android: createGateway(config, ['FCM_KEY_FILE', 'FCM_URL'], (settings) => {
      const account = serviceAccountSchema.parse(
        JSON.parse(readFileSync(settings.FCM_KEY_FILE, 'utf8')),
      );
      return new FcmGateway(settings.FCM_URL, account, clock);
    }),
    web: createGateway(
      config,
      ['VAPID_PRIVATE_KEY', 'VAPID_SUBJECT'],
      (settings) =>
        new WebPushGateway(settings.VAPID_SUBJECT, settings.VAPID_PRIVATE_KEY),
    ),
  };
  return {
    settings: {
      platforms: PUSH_PLATFORMS.filter((platform) => gateways[platform]),
      vapidPublicKey: gateways.web?.publicKey ?? null,
    },
    async sendPush(destination, message) {
      const outcome = await (destination.platform === 'web'
        ? gateways.web?.sendPush(destination, message)
        : gateways[destination.platform]?.sendPush(destination.token, message));
      if (outcome) return outcome;
      throw new Error(`platform ${destination.platform} has no push settings`);
    },
    [Symbol.dispose]: () => gateways.ios?.[Symbol.dispose](),
  };
}
