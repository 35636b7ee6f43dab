import Zeroconf, { type Service } from 'react-native-zeroconf';
import { SERVICE_TYPE } from '../../constants/link';
import type { DiscoveredComputer } from '../../types/computer';
import type { Discovery } from '../platform';

/** kDNSServiceErr_PolicyDenied: the user refused the Local Network permission. */
const POLICY_DENIED_CODE = -65570;

/** Returns no computer for a service that is not a companion or has no usable address. */
function parseService({
  name,
  txt,
  ipv4,
  ipv6,
  port,
}: Service): DiscoveredComputer[] {
  // A link-local IPv6 address needs a zone, which a WebSocket URL cannot carry.
  const hosts =
    ipv4.length > 0 ? ipv4 : ipv6.filter(host => !/^fe80:|%/i.test(host));
  if (!txt?.id || hosts.length === 0) {
    return [];
  }
  return [
    {
      id: txt.id,
      name: txt.name || name,
      osVersion: txt.os ?? '',
      version: Number(txt.version),
      hosts,
      port,
    },
  ];
}

export const nativeDiscovery: Discovery = {
  startScan(listener) {
    const zeroconf = new Zeroconf();
    const resolvedServices = new Map<string, Service>();
    const publishComputers = () =>
      listener.onComputers(
        [...resolvedServices.values()].flatMap(parseService),
      );

    zeroconf.on('resolved', service => {
      resolvedServices.set(service.name, service);
      publishComputers();
    });
    zeroconf.on('remove', serviceName => {
      resolvedServices.delete(serviceName);
      publishComputers();
    });
    // Any other error leaves the list empty, which the pairing screen explains with its checklist.
    zeroconf.on('error', ({ code }) => {
      if (code === POLICY_DENIED_CODE) {
        listener.onPermissionDenied();
      }
    });
    zeroconf.scan({ type: SERVICE_TYPE });

    return () => {
      zeroconf.stop();
      zeroconf.removeDeviceListeners();
    };
  },
};
