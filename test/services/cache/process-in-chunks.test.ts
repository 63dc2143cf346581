import { processInChunks } from '../../../src/services/cache/process-in-chunks';
import { FakeClock } from '../../support/fake-clock';

const items = Array.from({ length: 1_001 }, (_, index) => index);

function startProcessing() {
  const controller = new AbortController();
  const chunks = [];
  const completion = processInChunks(
    items,
    { clock: new FakeClock(), signal: controller.signal },
    chunk => chunks.push(chunk),
  );
  return { chunks, completion, controller };
}

test('processes every item once, in order', async () => {
  const { chunks, completion } = startProcessing();

  await completion;

  expect(chunks.flat()).toEqual(items);
});

test('lets another task run before the last chunk', async () => {
  const { chunks, completion } = startProcessing();

  await new Promise(setImmediate);
  const processedCount = chunks.flat().length;
  await completion;

  expect(processedCount).toBeLessThan(items.length);
});

test('processes no further chunk once the signal aborts', async () => {
  const { chunks, completion, controller } = startProcessing();

  controller.abort();
  await completion;

  expect(chunks).toHaveLength(1);
});
