import { readScannedVin } from '@companion/domain';
import { RoundButton, Text } from '@companion/ui';
import { useIsFocused } from 'expo-router';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { haptics } from '@/device/haptics';
import { BarcodeCamera } from '@/device/scanner';

/** Shows nothing when the camera is denied. A label has other barcodes too, and scanning goes on past them. */
export function VinScanner({ onVin }: { onVin: (vin: string) => void }): ReactNode {
  const [torch, setTorch] = useState(false);
  const lastVin = useRef<string>(undefined);
  if (!useIsFocused()) return null;

  function onRead(text: string): void {
    const vin = readScannedVin(text);
    if (!vin || vin === lastVin.current) return;
    lastVin.current = vin;
    haptics.success();
    onVin(vin);
  }

  return (
    <BarcodeCamera torch={torch} onRead={onRead}>
      {(preview) => (
        <View className="gap-2">
          <View className="h-56 overflow-hidden rounded-lead bg-scrim">
            <View aria-hidden className="flex-1">
              {preview}
            </View>
            <View
              className="absolute inset-x-5 inset-y-16 rounded-control border-2 border-accent"
              style={{ pointerEvents: 'none' }}
            />
            <View className="absolute bottom-2 right-3">
              <RoundButton
                icon={torch ? FlashlightOff : Flashlight}
                label={torch ? 'Turn the light off' : 'Turn the light on'}
                onPress={() => setTorch(!torch)}
              />
            </View>
          </View>
          <Text variant="small" tone="secondary" className="text-center">
            Point at the barcode on the driver&apos;s door frame.
          </Text>
        </View>
      )}
    </BarcodeCamera>
  );
}
