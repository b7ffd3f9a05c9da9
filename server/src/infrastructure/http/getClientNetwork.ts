import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** The client's IPv4 address, or its IPv6 /64, since one subscriber holds a whole /64. */
export function getClientNetwork({ ip = '' }: Pick<Request, 'ip'>): string {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}
