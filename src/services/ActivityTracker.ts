/**
 * Records when the user was last active, for the screensaver and for ads. It is outside the store
 * because it changes on every touch and nothing renders from it.
 */
export class ActivityTracker {
  private lastActiveAt = Date.now();
  private readonly openActivities = new Set<object>();

  recordInteraction(): void {
    this.lastActiveAt = Date.now();
  }

  /** Marks a press, drag, running action or voice command. The returned function ends it. */
  beginActivity(): () => void {
    const activity = {};
    this.openActivities.add(activity);
    return () => {
      this.openActivities.delete(activity);
      this.recordInteraction();
    };
  }

  /** Returns 0 while an activity is open. */
  getIdleDurationMs(): number {
    return this.openActivities.size > 0
      ? 0
      : Math.max(Date.now() - this.lastActiveAt, 0);
  }
}
