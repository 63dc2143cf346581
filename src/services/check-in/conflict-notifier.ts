import { EventEmitter } from 'eventemitter3';
import type { Conflict } from '../sync/conflicts';
import type { Scanner } from './scanner';

/** Reports each conflict once: on the scanner's overlay if it applies there, otherwise as a silent notice. */
export class ConflictNotifier extends EventEmitter<{
  noticeCreated: [conflict: Conflict];
}> {
  private scanner: Scanner | null = null;

  setScanner(scanner: Scanner | null): void {
    this.scanner = scanner;
  }

  reportConflict(conflict: Conflict): void {
    if (!this.scanner?.showConflict(conflict)) {
      this.emit('noticeCreated', conflict);
    }
  }
}
