import { useEffect, useRef } from 'react';
import { logMessage } from '../simulated-device';
import { showPicture } from './camera-input';

const FRAME_INTERVAL_MS = 100;

/** Sends the webcam's frames to the phone's camera while it is mounted. */
export function Webcam() {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    const video = videoRef.current!;
    const pendingStream = navigator.mediaDevices
      .getUserMedia({ video: true })
      .catch(error => {
        logMessage(`Cannot open the webcam: ${error}`);
        return null;
      });
    pendingStream.then(stream => {
      video.srcObject = stream;
    });
    const frameTimer = setInterval(() => {
      if (video.readyState >= video.HAVE_CURRENT_DATA) {
        showPicture(video);
      }
    }, FRAME_INTERVAL_MS);

    return () => {
      clearInterval(frameTimer);
      pendingStream.then(stream =>
        stream?.getTracks().forEach(track => track.stop()),
      );
    };
  }, []);

  return <video ref={videoRef} width={160} autoPlay muted />;
}
