import { useEffect, useState } from 'react';
import { onDeviceEvent, type DeviceOutput } from '../simulated-device';
import { OutputEntry } from './OutputEntry';

const MAX_ENTRY_COUNT = 50;

export function OutputLog() {
  const [entries, setEntries] = useState<
    { id: string; output: DeviceOutput }[]
  >([]);

  useEffect(
    () =>
      onDeviceEvent('output', output => {
        const entry = { id: crypto.randomUUID(), output };
        setEntries(oldEntries =>
          [entry, ...oldEntries].slice(0, MAX_ENTRY_COUNT),
        );
      }),
    [],
  );

  return (
    <section>
      <h2>Device output, newest first</h2>
      <div role="log" aria-label="Device output">
        {entries.map(({ id, output }) => (
          <div key={id}>
            <OutputEntry output={output} />
          </div>
        ))}
      </div>
    </section>
  );
}
