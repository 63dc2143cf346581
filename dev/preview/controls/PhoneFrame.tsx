import { useEffect, useState } from 'react';
import { onDeviceEvent } from '../simulated-device';

const DEFAULT_WIDTH = 375;
const DEFAULT_HEIGHT = 720;

/** The query parameters `width` and `height` set the screen size. */
export function PhoneFrame() {
  const query = new URLSearchParams(window.location.search);
  const [restartCount, setRestartCount] = useState(0);

  useEffect(
    () => onDeviceEvent('restart', () => setRestartCount(count => count + 1)),
    [],
  );

  return (
    <div className="phone-frame">
      <iframe
        key={restartCount}
        title="Phone"
        src="/phone.html"
        width={query.get('width') ?? DEFAULT_WIDTH}
        height={query.get('height') ?? DEFAULT_HEIGHT}
      />
    </div>
  );
}
