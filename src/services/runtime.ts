import { ActivityTracker } from './ActivityTracker';
import { ConnectionManager } from './link/ConnectionManager';
import { Link } from './link/Link';
import { openSession } from './link/session';
import type { Services } from './services';

/** The long-lived objects that components, thunks and listeners share. */
export interface Runtime {
  services: Services;
  link: Link;
  connection: ConnectionManager;
  activity: ActivityTracker;
}

export function createRuntime(services: Services): Runtime {
  const link = new Link();
  return {
    services,
    link,
    connection: new ConnectionManager(link, services.discovery, openSession),
    activity: new ActivityTracker(),
  };
}
