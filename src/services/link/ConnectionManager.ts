import type { Unsubscribe } from '../../types/common';
import type { Address, DiscoveredComputer } from '../../types/computer';
import { formatSocketUrl, listAddresses } from '../../utils/address';
import { calculateBackoffDelay } from '../../utils/backoff';
import type { Discovery } from '../platform';
import { classifyHandshakeError, type HandshakeFailure } from './errors';
import type { Link } from './Link';
import type { Credentials } from './noise';
import type { Session, SessionOptions } from './session';

interface ConnectionTarget {
  credentials: Credentials;
  /** The address at which the computer last answered. */
  address: Address;
  deviceName: string;
}

export type ConnectionState =
  | { status: 'idle' | 'connecting' }
  | { status: 'connected'; address: Address }
  | { status: 'reconnecting'; failure: HandshakeFailure };

/** Keeps the link attached to one computer: it finds the computer by id and reconnects with backoff. */
export class ConnectionManager {
  private target: ConnectionTarget | null = null;
  private isConnected = false;
  private failureCount = 0;
  private discoveredAddresses: Address[] = [];
  private attemptController: AbortController | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private stopScan: Unsubscribe | null = null;
  private readonly listeners = new Set<(state: ConnectionState) => void>();

  constructor(
    private readonly link: Link,
    private readonly discovery: Discovery,
    private readonly openSession: (options: SessionOptions) => Promise<Session>,
  ) {}

  subscribe(listener: (state: ConnectionState) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  /** Ends the current connection and connects to `target`, unless it is null. */
  setTarget(target: ConnectionTarget | null): void {
    this.cancelAttempt();
    this.stopDiscovery();
    this.link.detachTransport();
    this.target = target;
    this.discoveredAddresses = [];
    this.publishState({ status: target ? 'connecting' : 'idle' });
    this.retryNow();
  }

  /** Resets the backoff, restarts discovery and attempts at once, unless the link is connected. */
  retryNow(): void {
    if (this.target && !this.isConnected) {
      this.failureCount = 0;
      this.runAttempt(this.target);
      this.startDiscovery();
    }
  }

  private async runAttempt(target: ConnectionTarget): Promise<void> {
    this.cancelAttempt();
    this.attemptController = new AbortController();
    const { signal } = this.attemptController;
    const failure = await this.runSession(target, signal).then(
      () => 'unreachable' as const,
      classifyHandshakeError,
    );
    if (signal.aborted) {
      return;
    }
    this.retryTimer = setTimeout(
      () => this.runAttempt(target),
      calculateBackoffDelay(this.failureCount),
    );
    this.failureCount += 1;
    const wasConnected = this.isConnected;
    this.link.detachTransport();
    this.publishState({ status: 'reconnecting', failure });
    if (wasConnected) {
      this.startDiscovery();
    }
  }

  /** Resolves when an established session ends, and rejects if none could be established. */
  private async runSession(
    target: ConnectionTarget,
    signal: AbortSignal,
  ): Promise<void> {
    const session = await this.openSession({
      addresses: this.listCandidates(target),
      credentials: target.credentials,
      deviceName: target.deviceName,
      signal,
      onMessage: message => this.link.receiveMessage(message),
    });
    if (signal.aborted) {
      return;
    }
    target.address = session.address;
    this.failureCount = 0;
    this.stopDiscovery();
    this.link.attachTransport(session.sendMessage);
    this.publishState({ status: 'connected', address: session.address });
    await session.closed;
  }

  private listCandidates(target: ConnectionTarget): Address[] {
    const addresses = [target.address, ...this.discoveredAddresses];
    return [
      ...new Map(
        addresses.map(address => [formatSocketUrl(address), address]),
      ).values(),
    ];
  }

  private cancelAttempt(): void {
    clearTimeout(this.retryTimer);
    this.attemptController?.abort();
  }

  private startDiscovery(): void {
    this.stopDiscovery();
    this.stopScan = this.discovery.startScan({
      onComputers: computers => this.handleComputers(computers),
      // Without discovery, the attempts continue on the last address.
      onPermissionDenied: () => {},
    });
  }

  private stopDiscovery(): void {
    this.stopScan?.();
    this.stopScan = null;
  }

  /** Attempts at once when the computer appears at an address that has not been tried. */
  private handleComputers(computers: DiscoveredComputer[]): void {
    const { target } = this;
    const computer = computers.find(
      ({ id }) => id === target?.credentials.computerId,
    );
    if (!target || !computer) {
      return;
    }
    const triedUrls = this.listCandidates(target).map(formatSocketUrl);
    this.discoveredAddresses = listAddresses(computer);
    if (
      this.discoveredAddresses.some(
        address => !triedUrls.includes(formatSocketUrl(address)),
      )
    ) {
      this.runAttempt(target);
    }
  }

  private publishState(state: ConnectionState): void {
    this.isConnected = state.status === 'connected';
    this.listeners.forEach(listener => listener(state));
  }
}
