import * as v from 'valibot';
import { MAX_PORT } from '../constants/limits';
import { DEFAULT_PORT } from '../constants/link';
import type { Address, DiscoveredComputer } from '../types/computer';
import { normalizeDigits } from './text';

export type AddressError = 'empty' | 'invalidHost' | 'invalidPort';
type ParsedAddress =
  | { ok: true; address: Address }
  | { ok: false; error: AddressError };

const HOST_NAME_PATTERN = /^[a-z0-9][a-z0-9-]*(\.[a-z0-9][a-z0-9-]*)*$/;
const NUMERIC_HOST_PATTERN = /^[\d.]+$/;

/** Splits "host", "host:port", "[ipv6]:port" or a bare IPv6 address. */
function splitHostAndPort(text: string): { host: string; portText: string } {
  const match =
    /^\[(.*)\](?::(.*))?$/.exec(text) ?? /^([^:]*):([^:]*)$/.exec(text);
  return {
    host: match?.[1] ?? text,
    portText: match?.[2] ?? String(DEFAULT_PORT),
  };
}

function normalizeHost(host: string): string {
  const withoutRootDot = host.replace(/\.$/, '');
  // A resolver reads an octet with a leading zero as octal.
  return NUMERIC_HOST_PATTERN.test(withoutRootDot)
    ? withoutRootDot.replace(/\b0+(?=\d)/g, '')
    : withoutRootDot;
}

function isValidHost(host: string): boolean {
  if (NUMERIC_HOST_PATTERN.test(host)) {
    return v.IPV4_REGEX.test(host);
  }
  return HOST_NAME_PATTERN.test(host) || v.IPV6_REGEX.test(host);
}

/** Parses a typed address. Commas count as dots, because some numeric keypads have no dot. */
export function parseAddress(input: string): ParsedAddress {
  const text = normalizeDigits(input)
    .trim()
    .toLowerCase()
    .replace(/\s*[.,\u066b]\s*/g, '.')
    .replace(/\s*:\s*/g, ':')
    .replace(/^(ws|http):\/\/|\/$/g, '');
  if (text === '') {
    return { ok: false, error: 'empty' };
  }
  const parts = splitHostAndPort(text);
  const host = normalizeHost(parts.host);
  const port = Number(parts.portText);
  if (!isValidHost(host)) {
    return { ok: false, error: 'invalidHost' };
  }
  if (!/^\d+$/.test(parts.portText) || port < 1 || port > MAX_PORT) {
    return { ok: false, error: 'invalidPort' };
  }
  return { ok: true, address: { host, port } };
}

export function formatSocketUrl({ host, port }: Address): string {
  return host.includes(':')
    ? `ws://[${host}]:${port}/`
    : `ws://${host}:${port}/`;
}

export function listAddresses({ hosts, port }: DiscoveredComputer): Address[] {
  return hosts.map(host => ({ host, port }));
}
