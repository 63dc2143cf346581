import { EventEmitter } from 'eventemitter3';
import type { KeyValueStore } from '../../platform/storage';
import type { Conflict } from '../sync/conflicts';
import type { Scanner } from './scanner';

/** Reports each conflict once: on the scanner's overlay if it applies there, otherwise as a silent notice. */
export class ConflictNotifier extends EventEmitter<{
  noticeCreated: [conflict: Conflict];
}> {
  private scanner: Scanner | null = null;

  /** reportedIdStore has one key for each check-in whose conflict was reported. */
  constructor(private readonly reportedIdStore: KeyValueStore) {
    super();
  }

  getScanner(): Scanner | null {
    return this.scanner;
  }

  setScanner(scanner: Scanner | null): void {
    this.scanner = scanner;
  }

  reportConflict(conflict: Conflict): void {
    if (this.reportedIdStore.getString(conflict.checkInId)) {
      return;
    }
    this.reportedIdStore.setString(conflict.checkInId, 'true');
    if (!this.scanner?.showConflict(conflict)) {
      this.emit('noticeCreated', conflict);
    }
  }
}
