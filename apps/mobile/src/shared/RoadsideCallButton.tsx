import { Button, Text } from '@companion/ui';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';

export const CALL_ROADSIDE = 'Call roadside assistance';

interface Props {
  label?: string;
  number: string;
  isSample: boolean;
  /** Where another button is the screen's main one. */
  tinted?: boolean;
  onPress: () => void;
}

export function RoadsideCallButton({ label = CALL_ROADSIDE, number, isSample, tinted, onPress }: Props): ReactNode {
  return (
    <>
      {isSample && (
        <Text variant="small" weight="medium" tone="caution" className="text-center">
          This is a sample number. It reaches no one.
        </Text>
      )}
      <Button
        size="call"
        variant={tinted ? 'tinted' : 'primary'}
        icon={Phone}
        label={label}
        detail={number}
        onPress={onPress}
      />
    </>
  );
}
