import QRCode from 'qrcode';
import { useEffect, useRef } from 'react';

interface QrPictureProps {
  text: string;
  width: number;
}

export function QrPicture({ text, width }: QrPictureProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  useEffect(() => {
    QRCode.toCanvas(canvasRef.current, text, { width });
  }, [text, width]);
  return <canvas ref={canvasRef} />;
}
