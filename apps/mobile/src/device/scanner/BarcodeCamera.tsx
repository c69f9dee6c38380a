import { CameraView, useCameraPermissions } from 'expo-camera';
import { useState, type ReactNode } from 'react';

export interface BarcodeCameraProps {
  torch: boolean;
  /** Called again and again for as long as a barcode is in view. */
  onRead: (text: string) => void;
  /** Draws the preview in its place. It is never called when the camera is denied or missing. */
  children: (preview: ReactNode) => ReactNode;
}

/** Asks for the camera when it is first shown. */
export default function BarcodeCamera({ torch, onRead, children }: BarcodeCameraProps): ReactNode {
  const [permission] = useCameraPermissions({ request: true, get: false });
  const [failed, setFailed] = useState(false);
  if (!permission?.granted || failed) return null;
  return children(
    <CameraView
      style={{ flex: 1 }}
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={{ barcodeTypes: ['code39', 'code128', 'qr', 'datamatrix'] }}
      onBarcodeScanned={({ data }) => onRead(data)}
      onMountError={() => setFailed(true)}
    />,
  );
}
