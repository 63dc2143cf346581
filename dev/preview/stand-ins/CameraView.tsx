import jsQR from 'jsqr';
import {
  useEffectEvent,
  useLayoutEffect,
  useRef,
  type CSSProperties,
} from 'react';
import type { CameraViewProps } from '../../../src/platform/camera';
import { onDeviceEvent } from '../simulated-device';

const FRAME_DISPLAY_MS = 1000;

/** Draws `frame` on white, because jsQR reads a transparent pixel as black. */
function drawFrame(canvas: HTMLCanvasElement, frame: ImageBitmap): ImageData {
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  canvas.width = frame.width;
  canvas.height = frame.height;
  context.fillStyle = 'white';
  context.fillRect(0, 0, frame.width, frame.height);
  context.drawImage(frame, 0, 0);
  return context.getImageData(0, 0, frame.width, frame.height);
}

export function CameraView({
  isActive,
  isTorchOn,
  onCodeScanned,
}: CameraViewProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const clearTimerRef = useRef<number>(undefined);

  const scanFrame = useEffectEvent((frame: ImageBitmap) => {
    const canvas = canvasRef.current!;
    const { data, width, height } = drawFrame(canvas, frame);
    window.clearTimeout(clearTimerRef.current);
    clearTimerRef.current = window.setTimeout(
      () => canvas.getContext('2d')!.reset(),
      FRAME_DISPLAY_MS,
    );

    const qrCode = jsQR(data, width, height);
    if (qrCode) {
      onCodeScanned(qrCode.data);
    }
  });

  useLayoutEffect(
    () =>
      isActive
        ? onDeviceEvent('cameraFrame', frame => scanFrame(frame))
        : undefined,
    [isActive],
  );

  return (
    <canvas
      ref={canvasRef}
      role="img"
      aria-label={isActive ? 'Camera on' : 'Camera off'}
      style={isTorchOn ? torchStyle : canvasStyle}
    />
  );
}

const canvasStyle: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'scale-down',
  background: 'radial-gradient(#3b4044, #131516)',
};

const torchStyle: CSSProperties = { ...canvasStyle, filter: 'brightness(1.8)' };
