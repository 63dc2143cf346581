import { waitForDelay, type Clock } from '../../platform/clock';

const CHUNK_SIZE = 100;

/** Yields between chunks, so that a scan never waits for more than one. Stops once `signal` aborts. */
export async function processInChunks<Item>(
  items: readonly Item[],
  { clock, signal }: { clock: Clock; signal: AbortSignal },
  processChunk: (chunk: Item[]) => void,
): Promise<void> {
  for (let index = 0; index < items.length; index += CHUNK_SIZE) {
    if (index > 0) {
      await waitForDelay(clock, 0);
    }
    if (signal.aborted) {
      return;
    }
    processChunk(items.slice(index, index + CHUNK_SIZE));
  }
}
