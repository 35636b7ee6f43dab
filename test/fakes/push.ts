import type { PushService } from '../../src/services/commerce';

/** Delivers the messages that a test emits, once the app has registered. */
export class FakePushService implements PushService {
  private isRegistered = false;
  private readonly listeners = new Set<() => void>();

  async register() {
    this.isRegistered = true;
  }

  onMessage(listener: () => void) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitMessage() {
    if (this.isRegistered) {
      this.listeners.forEach(listener => listener());
    }
  }
}
