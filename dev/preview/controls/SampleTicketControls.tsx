import axios from 'axios';
import { useEffect, useState } from 'react';
import { SAMPLE_TICKETS_PATH, type SampleTickets } from '../preview-routes';
import { logMessage } from '../simulated-device';
import { showQrCode } from './camera-input';
import { QrPicture } from './QrPicture';

export function SampleTicketControls() {
  const [samples, setSamples] = useState<SampleTickets>();
  const [validIndex, setValidIndex] = useState(0);

  useEffect(() => {
    axios.get<SampleTickets>(SAMPLE_TICKETS_PATH).then(
      response => setSamples(response.data),
      error => logMessage(`Cannot load the sample tickets: ${error}`),
    );
  }, []);

  if (!samples) {
    return null;
  }
  const { sessionName, validTickets, refusedTickets } = samples;
  const tickets = [
    ...validTickets.slice(validIndex, validIndex + 1),
    ...refusedTickets,
  ];

  return (
    <section>
      <h2>Sample tickets</h2>
      <p>
        Open the scanner for “{sessionName}”, then click a ticket to show it to
        the camera.
      </p>
      <div className="sample-tickets">
        {tickets.map(({ label, caption, qrPayload }) => (
          <div key={label} role="group" aria-label={label}>
            <button onClick={() => showQrCode(qrPayload)}>
              <QrPicture text={qrPayload} width={90} />
              {label}
            </button>
            <small role="note">{caption}</small>
          </div>
        ))}
      </div>
      <button
        disabled={validIndex + 1 >= validTickets.length}
        onClick={() => setValidIndex(validIndex + 1)}
      >
        Next attendee
      </button>
    </section>
  );
}
