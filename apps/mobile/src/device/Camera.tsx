import { CameraView, useCameraPermissions, type BarcodeType } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { prepareDecoder } from './barcode-decoder';

const SETTINGS = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'qr'] satisfies BarcodeType[],
};

interface CameraProps {
  /** Called for every frame that shows a code. */
  onSighting(code: string): void;
  onUnavailable(): void;
}

/** Asks for the camera, and reads barcodes and QR codes with it. */
export function Camera({ onSighting, onUnavailable }: CameraProps) {
  const [, requestPermission] = useCameraPermissions({ get: false });
  const [isReady, setReady] = useState(false);
  // On the web the view keeps the first callback that it is given.
  const latest = useRef({ onSighting, onUnavailable });
  useEffect(() => {
    latest.current = { onSighting, onUnavailable };
  });
  useEffect(() => {
    const giveUp = () => latest.current.onUnavailable();
    Promise.all([requestPermission(), prepareDecoder()]).then(
      ([{ granted }]) => (granted ? setReady(true) : giveUp()),
      giveUp,
    );
  }, [requestPermission]);

  if (!isReady) return null;
  return (
    <CameraView
      facing="back"
      barcodeScannerSettings={SETTINGS}
      onBarcodeScanned={({ data }) => latest.current.onSighting(data)}
      onMountError={onUnavailable}
      style={StyleSheet.absoluteFill}
    />
  );
}
