import {
  capitalized,
  DRIVE_LABELS,
  driveSchema,
  MAX_DETAIL,
  powertrainSchema,
  type Corrections,
} from '@companion/domain';
import { ChoiceChips, TextField } from '@companion/ui';
import type { ReactNode } from 'react';

const POWERTRAINS = powertrainSchema.options.map((value) => ({ value, label: capitalized(value) }));
const DRIVES = [
  ...driveSchema.options.map((value) => ({ value, label: DRIVE_LABELS[value] })),
  { value: 'unknown', label: 'Not sure' } as const,
];

interface Props {
  details: Corrections;
  onCorrect: (correction: Corrections) => void;
}

export function PowertrainChoice({ details, onCorrect }: Props): ReactNode {
  return (
    <ChoiceChips
      label="What does it run on?"
      hint={
        details.powertrain
          ? 'This decides which services it needs. A plug-in with an engine is a hybrid.'
          : "The VIN doesn't say. Until you choose, it gets a gasoline vehicle's schedule."
      }
      options={POWERTRAINS}
      value={details.powertrain}
      onChange={(powertrain) => onCorrect({ powertrain })}
    />
  );
}

/** All that an owner can say about how a vehicle is built. */
export function DetailChoices({ details, onCorrect }: Props): ReactNode {
  const textField = (name: 'engine' | 'body'): ReactNode => (
    <TextField
      optional
      label={capitalized(name)}
      maxLength={MAX_DETAIL}
      value={details[name] ?? ''}
      onChangeText={(text) => onCorrect({ [name]: text.trim() ? text : null })}
    />
  );
  const isElectric = details.powertrain === 'electric';
  return (
    <>
      <PowertrainChoice details={details} onCorrect={onCorrect} />
      <ChoiceChips
        label="Which wheels does it drive?"
        hint={isElectric ? undefined : 'This decides whether it has axle and transfer case fluid to change.'}
        options={DRIVES}
        value={details.drive ?? 'unknown'}
        onChange={(drive) => onCorrect({ drive: drive === 'unknown' ? null : drive })}
      />
      {!isElectric && textField('engine')}
      {textField('body')}
    </>
  );
}
