import { describeVehicle, vinGroups, type Corrections, type DecodedVin } from '@companion/domain';
import {
  Button,
  Card,
  ChoiceChips,
  FormTextField,
  IconCircle,
  Notice,
  Segments,
  Text,
  useAnnouncement,
  useCramped,
} from '@companion/ui';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { describeDetails, DetailChoices, PowertrainChoice } from '@/features/vehicle-details';
import { OdometerField, UNIT_CHOICES } from '@/shared/OdometerField';
import type { TypedDetails, VehicleDetails } from '../details-form';

interface Props {
  vin: string;
  decoded: DecodedVin;
  control: Control<TypedDetails, unknown, VehicleDetails>;
  onSubmit: () => void;
}

export function DetailFields({ vin, decoded, control, onSubmit }: Props): ReactNode {
  const unit = useController({ control, name: 'odometerUnit' }).field;
  const make = useController({ control, name: 'make' });
  const corrections = useController({ control, name: 'corrections' }).field;
  const [isCorrecting, setCorrecting] = useState(false);
  const details = { ...decoded, ...corrections.value };
  const onCorrect = (correction: Corrections): void => corrections.onChange({ ...corrections.value, ...correction });
  const summary = [decoded.trim, describeDetails(details)].filter(Boolean);
  const cramped = useCramped();
  const name = describeVehicle(decoded);
  useAnnouncement(`Found a ${name}`);
  return (
    <>
      <Card variant="lead" className="flex-row items-center gap-4">
        {!cramped && <IconCircle icon={Check} tone="good" size={48} />}
        <View className="flex-1">
          <Text variant="heading">{name}</Text>
          {summary.map((line) => (
            <Text key={line} variant="small" tone="secondary">
              {line}
            </Text>
          ))}
          <Text tabular variant="small" tone="secondary">
            {vinGroups(vin).join(' ')}
          </Text>
          {!isCorrecting && decoded.model ? (
            <Button
              variant="quiet"
              label="Change details"
              className="-mb-3 -ml-4 self-start"
              onPress={() => setCorrecting(true)}
            />
          ) : null}
        </View>
      </Card>
      {!decoded.model && <Notice text="Our vehicle data doesn't list this VIN yet, so please fill in the rest." />}
      {!decoded.make && (
        <ChoiceChips
          label="Make"
          options={decoded.possibleMakes.map((value) => ({ value, label: value }))}
          value={make.field.value}
          error={make.fieldState.error?.message}
          onChange={make.field.onChange}
        />
      )}
      {!decoded.model && <FormTextField control={control} name="model" label="Model" autoCapitalize="words" />}
      {isCorrecting ? (
        <DetailChoices details={details} onCorrect={onCorrect} />
      ) : (
        !decoded.powertrain && <PowertrainChoice details={details} onCorrect={onCorrect} />
      )}
      <FormTextField selectTextOnFocus control={control} name="nickname" label="Nickname" autoCapitalize="words" />
      <OdometerField
        control={control}
        unit={unit.value}
        hint="What the dashboard shows today"
        onSubmitEditing={() => onSubmit()}
      />
      <Segments label="Odometer unit" options={UNIT_CHOICES} value={unit.value} onChange={unit.onChange} />
    </>
  );
}
