import { MAX_SERVICE_NAME, serviceTypeLabel, serviceTypeNamed } from '@companion/domain';
import { Button, Chip, Labelled, TextField } from '@companion/ui';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { distinctServices } from '../queries';

const USUAL_SERVICES = 5;

interface Props {
  known: string[];
  chosen: string[];
  onChange: (chosen: string[]) => void;
  /** A service of the owner's own that is being typed. The form takes it in on Save too. */
  typedName: string;
  onTypedName: (name: string) => void;
  error?: string;
}

export function withTypedService(chosen: string[], typedName: string, known: string[]): string[] {
  return typedName.trim() ? distinctServices([...chosen, serviceTypeNamed(typedName, known)]) : chosen;
}

export function ServicesField({ known, chosen, onChange, typedName, onTypedName, error }: Props): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  // A chip that is unticked stays where it was, so that it can be ticked again.
  const [atFirst] = useState(chosen);
  const offered = distinctServices([...known.slice(0, showsAll ? undefined : USUAL_SERVICES), ...atFirst, ...chosen]);

  function addTyped(): void {
    onChange(withTypedService(chosen, typedName, known));
    onTypedName('');
  }

  return (
    <>
      <Labelled label="Work done" error={error}>
        <View role="group" aria-label="Work done" className="flex-row flex-wrap gap-2">
          {offered.map((type) => (
            <Chip
              key={type}
              label={serviceTypeLabel(type)}
              selected={chosen.includes(type)}
              onPress={() => onChange(chosen.includes(type) ? chosen.filter((one) => one !== type) : [...chosen, type])}
            />
          ))}
          {!showsAll && <Chip icon={Plus} label="More" onPress={() => setShowsAll(true)} />}
        </View>
      </Labelled>
      {showsAll && (
        <TextField
          optional
          label="Another service"
          maxLength={MAX_SERVICE_NAME}
          value={typedName}
          onChangeText={onTypedName}
          onSubmitEditing={addTyped}
          trailing={<Button variant="quiet" label="Add" disabled={!typedName.trim()} onPress={addTyped} />}
        />
      )}
    </>
  );
}
