import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import { eventSource, fakeModule, fitPart, phone } from '../phone';

declare module '../phone' {
  interface Phone {
    /** The camera inside the app. Its permission and its picture are those of `phone.photos`. */
    camera: { isOn: boolean; torch: boolean; show(barcode: string): void };
  }
}

interface Props {
  ref?: React.Ref<object>;
  enableTorch?: boolean;
  onCameraReady?: () => void;
  onBarcodeScanned?: (result: { data: string }) => void;
}

const barcodes = eventSource<string>();

fitPart('camera', () => ({ isOn: false, torch: false, show: barcodes.emit }));

async function permission(): Promise<object> {
  const granted = phone.photos.cameraAllowed;
  return { granted, status: granted ? 'granted' : 'denied', canAskAgain: false };
}

function useCameraPermissions() {
  const [answer, setAnswer] = useState<object | null>(null);
  useEffect(() => void permission().then(setAnswer), []);
  return [answer, permission, permission];
}

function light(isOn: boolean, torch: boolean): void {
  Object.assign(phone.camera, { isOn, torch });
}

function CameraView({ ref, enableTorch = false, onCameraReady, onBarcodeScanned }: Props) {
  useImperativeHandle(ref, () => ({
    takePictureAsync: async () => ({ uri: phone.disk.addToCache('shot.jpg', JSON.stringify(phone.photos.shot)) }),
  }));
  useEffect(() => barcodes.subscribe((data) => onBarcodeScanned?.({ data })).remove, [onBarcodeScanned]);
  const tellReady = useEffectEvent(() => onCameraReady?.());
  useEffect(() => tellReady(), []);
  useEffect(() => {
    light(true, enableTorch);
    return () => light(false, false);
  }, [enableTorch]);
  return <View />;
}

fakeModule('expo-camera', {
  CameraView,
  useCameraPermissions,
  Camera: { requestCameraPermissionsAsync: permission, getCameraPermissionsAsync: permission },
});
