import ipaddr from 'ipaddr.js';

/** `hostname` is a name or an address, with or without the brackets of an IPv6 URL. */
export function isLoopbackHost(hostname: string): boolean {
  const host = hostname.toLowerCase().replace(/^\[(.*)\]$/, '$1');
  return ipaddr.isValid(host)
    ? ipaddr.process(host).range() === 'loopback'
    : host === 'localhost';
}
