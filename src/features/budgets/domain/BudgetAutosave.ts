import {
  hasErrorCode,
  isClientError,
} from '../../../shared/infrastructure/api/ApiError';
import type { Schemas } from '../../../shared/infrastructure/api/types';
import type { Budget } from './budget';
import { applyEdits, type BudgetEdit } from './edits';

export const SAVE_DELAY_MS = 600;
export const RETRY_DELAY_MS = 5000;
const MAX_CONFLICT_COUNT = 5;

export interface AutosavePorts {
  /** Returns the newest known server copy. */
  readBudget(): Promise<Budget>;
  cacheBudget(budget: Budget): Promise<void>;
  sendUpdate(update: Schemas['BudgetUpdate']): Promise<Budget>;
  /** Keeps the unsaved edits on the phone. */
  storeEdits(edits: readonly BudgetEdit[]): void;
}

export interface AutosaveState {
  edits: readonly BudgetEdit[];
  /** Why the last save failed. */
  error: Error | null;
}

/** Saves the edits of one draft, one request at a time. An edit stays until it is acknowledged. */
export class BudgetAutosave {
  private state: AutosaveState;
  private readonly listeners = new Set<() => void>();
  private pendingSave: Promise<void> | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly ports: AutosavePorts,
    storedEdits: readonly BudgetEdit[],
  ) {
    this.state = { edits: storedEdits, error: null };
  }

  getState = (): AutosaveState => this.state;

  /** Also resumes saving the edits that an earlier visit left. */
  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    this.scheduleSave(SAVE_DELAY_MS);
    return () => this.listeners.delete(listener);
  };

  addEdits = (...edits: BudgetEdit[]): void => {
    this.setEdits([...this.state.edits, ...edits], this.state.error);
    this.scheduleSave(SAVE_DELAY_MS);
  };

  discardEdits = (): void => this.setEdits([], null);

  /** Resolves when every edit so far is on the server. */
  flush = (): Promise<void> => {
    clearTimeout(this.timer);
    this.pendingSave ??= this.saveAllEdits().finally(() => {
      this.pendingSave = null;
    });
    return this.pendingSave;
  };

  private async saveAllEdits(): Promise<void> {
    try {
      while (this.state.edits.length > 0) {
        const sentEdits = this.state.edits;
        await this.saveEdits(sentEdits);
        this.setEdits(
          this.state.edits.filter(edit => !sentEdits.includes(edit)),
          null,
        );
      }
    } catch (error) {
      this.setState({ ...this.state, error: error as Error });
      if (this.listeners.size > 0 && !isClientError(error)) {
        this.scheduleSave(RETRY_DELAY_MS);
      }
      throw error;
    }
  }

  /** If a measurement, a rate change or a colleague changed the draft, applies `edits` to that copy. */
  private async saveEdits(edits: readonly BudgetEdit[]): Promise<void> {
    let budget = await this.ports.readBudget();
    for (let conflictCount = 0; ; conflictCount++) {
      const { updatedAt, lines, feeRateOverride, taxRateOverride, discount } =
        applyEdits(budget, edits);
      try {
        const update = {
          updatedAt,
          lines,
          feeRateOverride,
          taxRateOverride,
          discount,
        };
        return await this.ports.cacheBudget(
          await this.ports.sendUpdate(update),
        );
      } catch (error) {
        if (
          !hasErrorCode(error, 'stale_write') ||
          conflictCount === MAX_CONFLICT_COUNT
        ) {
          throw error;
        }
        budget = error.body.currentRecord as Budget;
      }
    }
  }

  private scheduleSave(delayMs: number): void {
    clearTimeout(this.timer);
    if (this.state.edits.length > 0) {
      // `state.error` reports the failure.
      this.timer = setTimeout(
        () => this.flush().catch(() => undefined),
        delayMs,
      );
    }
  }

  private setEdits(edits: readonly BudgetEdit[], error: Error | null): void {
    this.ports.storeEdits(edits);
    this.setState({ edits, error });
  }

  private setState(state: AutosaveState): void {
    this.state = state;
    this.listeners.forEach(listener => listener());
  }
}
