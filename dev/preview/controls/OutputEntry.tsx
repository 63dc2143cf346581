import type { SharedFile } from '../../../src/platform/files';
import type { DeviceOutput } from '../simulated-device';
import { QrPicture } from './QrPicture';

interface OutputEntryProps {
  output: DeviceOutput;
}

function downloadFile({ fileName, mimeType, bytes }: SharedFile) {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = URL.createObjectURL(
    new Blob([new Uint8Array(bytes)], { type: mimeType }),
  );
  link.click();
  URL.revokeObjectURL(link.href);
}

export function OutputEntry({ output }: OutputEntryProps) {
  switch (output.type) {
    case 'message':
      return output.text;
    case 'text':
      return (
        <>
          <p>{output.title}</p>
          <textarea
            readOnly
            aria-label={output.title}
            rows={4}
            value={output.text}
          />
          <button onClick={() => navigator.clipboard.writeText(output.text)}>
            Copy
          </button>
        </>
      );
    case 'file':
      return (
        <button onClick={() => downloadFile(output.file)}>
          Download {output.file.fileName}
        </button>
      );
    case 'badge':
      return (
        <figure className="badge" aria-label="Printed badge">
          <strong>{output.badge.attendeeName}</strong>
          <span>{output.badge.ticketTypeName}</span>
          <QrPicture text={output.badge.qrPayload} width={180} />
          <span>{output.badge.eventName}</span>
        </figure>
      );
  }
}
