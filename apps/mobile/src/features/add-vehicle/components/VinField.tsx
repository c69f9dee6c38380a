import { readTypedVin, tidyVin, VIN_LENGTH } from '@companion/domain';
import { Button, RoundButton, TextField } from '@companion/ui';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState, type ReactNode } from 'react';
import { pasteText } from '@/device/clipboard';

export function VinField({ value, onChange }: { value: string; onChange: (text: string) => void }): ReactNode {
  const [isTyping, setTyping] = useState(false);
  const typed = readTypedVin(value);
  // A VIN that is merely unfinished is no mistake yet.
  const mistake = typed.fault && (typed.fault !== 'short' || (value !== '' && !isTyping)) ? typed : undefined;
  const suggestion = mistake?.suggestion;
  return (
    <>
      <TextField
        tabular
        label="VIN"
        placeholder={`${VIN_LENGTH} letters and digits`}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        value={value}
        counter={`${tidyVin(value).length}/${VIN_LENGTH}`}
        error={mistake?.message}
        onChangeText={onChange}
        onFocus={() => setTyping(true)}
        onBlur={() => setTyping(false)}
        trailing={
          <RoundButton
            variant="quiet"
            icon={ClipboardPaste}
            label="Paste"
            onPress={() => void pasteText().then((text) => text && onChange(text.trim()))}
          />
        }
      />
      {suggestion && <Button variant="tinted" label={`Use ${suggestion}`} onPress={() => onChange(suggestion)} />}
    </>
  );
}
