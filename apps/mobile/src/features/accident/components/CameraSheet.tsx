import { Button, RoundButton, Sheet } from '@companion/ui';
import Camera from 'lucide-react-native/icons/camera';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { PhotoCamera } from '@/device/photo-camera';
import type { PhotoChoice } from '@/device/photos';

interface Props {
  /** What to photograph. Null closes the sheet. */
  title: string | null;
  hint?: string;
  /** Takes the way to get the photo, or to learn that the camera is denied. */
  onShot: (take: () => Promise<PhotoChoice>) => void;
  onClose: () => void;
}

export function CameraSheet({ title, hint, onShot, onClose }: Props): ReactNode {
  // The light stays on from one shot to the next.
  const [torch, setTorch] = useState(false);
  const [shutter, setShutter] = useState<() => Promise<string>>();

  function close(): void {
    setShutter(undefined);
    onClose();
  }

  function shoot(take: () => Promise<string>): void {
    setShutter(undefined);
    onShot(async () => ({ outcome: 'chosen', uris: [await take().finally(close)], leftOut: 0 }));
  }

  function giveUp(reason: 'denied' | 'broken'): void {
    close();
    onShot(async () => {
      if (reason === 'broken')
        throw new Error("The camera couldn't start. Try again, or use your camera app and choose the photo.");
      return { outcome: 'denied' };
    });
  }

  const footer = (
    <View className="flex-row items-center gap-3">
      <RoundButton
        size="large"
        icon={torch ? FlashlightOff : Flashlight}
        label={torch ? 'Turn the light off' : 'Turn the light on'}
        onPress={() => setTorch(!torch)}
      />
      <Button
        className="flex-1"
        size="large"
        icon={Camera}
        label="Take photo"
        disabled={!shutter}
        onPress={() => shutter && shoot(shutter)}
      />
    </View>
  );
  return (
    <Sheet title={title ?? ''} subtitle={hint} open={title !== null} onClose={close} footer={footer}>
      <View aria-hidden className="overflow-hidden rounded-card bg-scrim" style={{ aspectRatio: 3 / 4 }}>
        <PhotoCamera torch={torch} onReady={(ready) => setShutter(() => ready)} onUnavailable={giveUp} />
      </View>
    </Sheet>
  );
}
