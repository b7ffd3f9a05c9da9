import Bowser from 'bowser';
import { generateToken } from '../infrastructure/tokens.ts';

const MAX_USER_AGENT_LENGTH = 512;

export interface Device {
  name: string;
  isMobile: boolean;
  /** Only the phone app gets one, because a browser has no secure storage. */
  unlockSecret: string | null;
}

export function describePhone(name: string): Device {
  return { name, isMobile: true, unlockSecret: generateToken() };
}

/** Names it such as "Chrome · Windows". */
export function describeBrowser(userAgent: string | undefined): Device {
  const client = userAgent
    ? Bowser.parse(userAgent.slice(0, MAX_USER_AGENT_LENGTH))
    : undefined;
  return {
    name: [client?.browser.name, client?.os.name].filter(Boolean).join(' · '),
    isMobile: ['mobile', 'tablet'].includes(client?.platform.type ?? ''),
    unlockSecret: null,
  };
}
