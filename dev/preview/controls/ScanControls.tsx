import { useState, type ChangeEvent } from 'react';
import { emitDeviceEvent } from '../simulated-device';
import { showPicture, showQrCode } from './camera-input';
import { Webcam } from './Webcam';

function showSelectedFile({ target }: ChangeEvent<HTMLInputElement>) {
  const file = target.files?.[0];
  if (file) {
    showPicture(file);
  }
  // Without the reset, selecting the same file again fires no change event.
  target.value = '';
}

export function ScanControls() {
  const [text, setText] = useState('');
  const [isWebcamOn, setIsWebcamOn] = useState(false);

  return (
    <section>
      <h2>Other codes</h2>
      <label>
        Code text
        <textarea
          rows={1}
          value={text}
          onChange={event => setText(event.target.value)}
        />
      </label>
      <div className="row">
        <button disabled={!text} onClick={() => showQrCode(text)}>
          Show to camera
        </button>
        <button
          disabled={!text}
          onClick={() => emitDeviceEvent('hardwareScan', text)}
        >
          Send as hardware scan
        </button>
      </div>
      <label className="row">
        Upload a picture
        <input type="file" accept="image/*" onChange={showSelectedFile} />
      </label>
      <label>
        <input
          type="checkbox"
          checked={isWebcamOn}
          onChange={event => setIsWebcamOn(event.target.checked)}
        />
        Webcam
      </label>
      {isWebcamOn && <Webcam />}
    </section>
  );
}
