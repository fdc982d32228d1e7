import type { SystemLinks } from '../../src/shared/ports/system';

export class FakeSystemLinks implements SystemLinks {
  readonly calledPhones: string[] = [];
  settingsOpenCount = 0;

  async callPhone(phone: string): Promise<void> {
    this.calledPhones.push(phone);
  }

  async openAppSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }
}
