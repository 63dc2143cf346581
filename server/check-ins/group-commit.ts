import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { MAX_BATCH_SIZE } from '../../domain/limits';
import type {
  CheckIn,
  CheckInBatchResponse,
} from '../../domain/schemas/check-in';
import type { MemberAccess } from '../access/event-access';
import type { ServerContext } from '../context';
import { runInTransaction } from '../database/statements';
import { storeCheckIns } from './store-check-ins';

interface Upload {
  access: MemberAccess;
  checkIns: CheckIn[];
}

interface UploadGroup {
  uploads: Upload[];
  recordCount: number;
  /** Resolves after the commit, in the order of `uploads`. */
  responses: Promise<CheckInBatchResponse[]>;
}

/**
 * Stores the uploads that arrive in one turn of the event loop in one
 * transaction, because the commit is half of the cost of a single check-in.
 * If it fails, every upload of the group is rejected, and the phones retry.
 */
export class GroupCommitter {
  private openGroup: UploadGroup | null = null;

  constructor(private readonly context: ServerContext) {}

  async storeUpload(upload: Upload): Promise<CheckInBatchResponse> {
    const recordCount = upload.checkIns.length;
    let group = this.openGroup;
    if (!group || group.recordCount + recordCount > MAX_BATCH_SIZE) {
      const uploads: Upload[] = [];
      group = {
        uploads,
        recordCount: 0,
        responses: this.commitUploads(uploads),
      };
      this.openGroup = group;
    }
    const uploadIndex = group.uploads.length;
    group.uploads.push(upload);
    group.recordCount += recordCount;
    return (await group.responses)[uploadIndex];
  }

  private async commitUploads(uploads: Upload[]) {
    await yieldToEventLoop();
    this.openGroup = null;
    return runInTransaction(this.context.database, () =>
      uploads.map(({ access, checkIns }) =>
        storeCheckIns(this.context, access, checkIns),
      ),
    );
  }
}
