import { useCallback } from 'react';
import {
  type CameraOutput,
  isScannedCode,
  type ScannedObject,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';

/** A constant, because a new array recreates the output. */
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

export function useQrOutput(
  onCodesScanned: (scannedTexts: string[]) => void,
): CameraOutput {
  const onObjectsScanned = useCallback(
    (objects: ScannedObject[]) => {
      const codes = objects.filter(isScannedCode);
      onCodesScanned(codes.flatMap(code => code.value ?? []));
    },
    [onCodesScanned],
  );
  return useObjectOutput({ types: OBJECT_TYPES, onObjectsScanned });
}
