import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';

export interface PhotoCameraProps {
  torch: boolean;
  /** Hands over the shutter, which gives the address of a temporary picture. */
  onReady: (shutter: () => Promise<string>) => void;
  onUnavailable: (reason: 'denied' | 'broken') => void;
}

/** The app's own camera, because the system's cannot keep a light on while the driver aims in the dark. */
export default function PhotoCamera({ torch, onReady, onUnavailable }: PhotoCameraProps): ReactNode {
  const [permission] = useCameraPermissions({ request: true, get: false });
  const camera = useRef<CameraView>(null);
  const isDenied = permission?.granted === false;
  const tellDenied = useEffectEvent(onUnavailable);
  useEffect(() => {
    if (isDenied) tellDenied('denied');
  }, [isDenied]);

  async function shutter(): Promise<string> {
    const picture = await camera.current?.takePictureAsync();
    if (!picture) throw new Error('The camera closed before the photo was taken.');
    return picture.uri;
  }

  if (!permission?.granted) return null;
  return (
    <CameraView
      ref={camera}
      style={{ flex: 1 }}
      facing="back"
      enableTorch={torch}
      onCameraReady={() => onReady(shutter)}
      onMountError={() => onUnavailable('broken')}
    />
  );
}
