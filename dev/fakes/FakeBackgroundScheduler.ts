import type { BackgroundScheduler } from '../../src/shared/ports/system';

export class FakeBackgroundScheduler implements BackgroundScheduler {
  private task: (() => Promise<void>) | null = null;

  async scheduleTask(task: () => Promise<void>): Promise<void> {
    this.task = task;
  }

  /** Runs the scheduled task once, as the OS does. */
  async runTask(): Promise<void> {
    if (!this.task) {
      throw new Error('runTask requires an earlier call to scheduleTask.');
    }
    await this.task();
  }
}
