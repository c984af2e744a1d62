import ipaddr from 'ipaddr.js';

import { hashWithKey } from './hashing';
import type { Dependencies } from '../../context';
import { createRateLimiter, type RateLimiter } from '../../http/rateLimiter';

const WINDOW_SECONDS = 15 * 60;
const VENUE_LIMIT_FACTOR = 20;
/** One IPv6 subscriber holds at least a /64, which is four of an address's eight parts. */
const IPV6_PREFIX_PART_COUNT = 4;
/** Some proxies append the client's port: `192.0.2.1:443`, `[2001:db8::1]:443`. */
const ADDRESS_WITH_PORT_PATTERN = /^\[?([\d.]+|(?<=\[).+?)\]?:\d+$/;
/** Clients whose address cannot be parsed share one counter. */
const UNKNOWN_ADDRESS = '0.0.0.0';

type Address = ipaddr.IPv4 | ipaddr.IPv6;

function parseAddress(clientAddress: string): Address {
  const address = clientAddress.replace(ADDRESS_WITH_PORT_PATTERN, '$1');
  return ipaddr.process(ipaddr.isValid(address) ? address : UNKNOWN_ADDRESS);
}

function formatSubscriber(address: Address): string {
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, IPV6_PREFIX_PART_COUNT).join(':')
    : address.toString();
}

/** Returns a limiter of failed sign-ins whose keys are client addresses. It stores none of them. */
export function createSignInLimiter({ config, pool }: Dependencies): RateLimiter {
  const createLimiter = (name: string, requestCount: number): RateLimiter =>
    createRateLimiter(pool, name, { requestCount, windowSeconds: WINDOW_SECONDS });
  const publicLimiter = createLimiter('signIn', config.SIGN_IN_FAILURE_LIMIT);
  const venueLimiter = createLimiter(
    'venueSignIn',
    config.SIGN_IN_FAILURE_LIMIT * VENUE_LIMIT_FACTOR,
  );

  function callLimiter(method: keyof RateLimiter, clientAddress: string): Promise<void> {
    const address = parseAddress(clientAddress);
    const isVenue = ipaddr.subnetMatch(address, { venue: config.VENUE_NETWORKS }) === 'venue';
    const key = hashWithKey(formatSubscriber(address), config.ACCREDITATION_HASH_KEY);
    return (isVenue ? venueLimiter : publicLimiter)[method](key);
  }

  return {
    consume: (clientAddress) => callLimiter('consume', clientAddress),
    assertAvailable: (clientAddress) => callLimiter('assertAvailable', clientAddress),
  };
}
