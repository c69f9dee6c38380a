import { Button, Sheet, useColors } from '@companion/ui';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import type { SystemPickerOptions } from './wall-clock';

export interface SystemPicker {
  open(start: Date): void;
  element: ReactNode;
}

/** iOS draws its calendar in a view, so it sits in a sheet and nothing changes until Done. */
export function useSystemPicker({ title, onPick, ...limitsAndMode }: SystemPickerOptions): SystemPicker {
  const [draft, setDraft] = useState<Date | null>(null);
  const colors = useColors();

  function finish(): void {
    if (draft) onPick(draft);
    setDraft(null);
  }

  const element = (
    <Sheet
      open={draft !== null}
      title={title}
      onClose={() => setDraft(null)}
      footer={<Button label="Done" size="large" onPress={finish} />}
    >
      {draft && (
        <DateTimePicker
          {...limitsAndMode}
          display="inline"
          value={draft}
          accentColor={colors.action}
          style={{ alignSelf: 'center' }}
          onValueChange={(_event, picked) => setDraft((shown) => shown && picked)}
        />
      )}
    </Sheet>
  );
  return { open: setDraft, element };
}
