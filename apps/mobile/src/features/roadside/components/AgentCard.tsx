import { formatCoordinates, roadsideRequestEntity, spellAloud, vinGroups } from '@companion/domain';
import { Button, ButtonRow, Card, Divider, SectionHeading, showToast, Text, TextField, ValueRow } from '@companion/ui';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { Fragment, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { LocationState } from '@/device/location';
import { shareText } from '@/device/share';
import { copyAndTell, CopyButton } from '@/shared/CopyButton';
import { openSettingsOrTell } from '@/shared/open-settings';
import { useDriver, useOdometer, type OwnedVehicle } from '@/shared/queries';
import { useNow } from '@/shared/use-today';
import { factsAsText, locationFact, otherFacts, vinFact, type AgentFact } from '../agent-facts';

function FactRow({ label, name, value, detail, text }: AgentFact): ReactNode {
  return <ValueRow tabular {...{ label, value, detail }} trailing={text && <CopyButton what={name} text={text} />} />;
}

function VinRows({ vehicle }: { vehicle: OwnedVehicle }): ReactNode {
  const [spelled, setSpelled] = useState(false);
  return (
    <View className="pb-3">
      <FactRow {...vinFact(vehicle)} />
      {spelled ? (
        <Card variant="inset" className="gap-2">
          {vinGroups(vehicle.vin).map((group, index) => (
            <Text key={index} weight="medium">
              {spellAloud(group)}
            </Text>
          ))}
        </Card>
      ) : (
        <Button variant="tinted" label="Spell the VIN" onPress={() => setSpelled(true)} />
      )}
    </View>
  );
}

async function shareLocation(text: string): Promise<void> {
  const outcome = await shareText(text).catch(() => null);
  if (outcome === 'copied') showToast('Copied location');
  if (outcome === null) showToast("Couldn't share. Copy the location instead.", { tone: 'caution' });
}

interface Props {
  vehicle: OwnedVehicle | undefined;
  location: LocationState;
  landmark: string;
  onLandmark: (text: string) => void;
  /** Left out once the system has been asked. */
  onAskForLocation?: () => void;
}

export function AgentCard({ vehicle, location, landmark, onLandmark, onAskForLocation }: Props): ReactNode {
  const place = locationFact(location, useNow(), vehicle?.odometerUnit === 'km');
  const isRefused = location.status === 'denied' || location.status === 'unavailable';
  const facts = otherFacts(vehicle, useOdometer(vehicle).data, useDriver().data);
  const whereabouts = [place, { label: 'Landmark', text: landmark.trim() }];
  const everything = factsAsText([...whereabouts, ...(vehicle ? [vinFact(vehicle)] : []), ...facts]);
  const mapLink = location.fix && `https://maps.google.com/?q=${formatCoordinates(location.fix).replace(' ', '')}`;
  const toShare = factsAsText([...whereabouts, { label: 'Map', text: mapLink }]);
  return (
    <>
      <SectionHeading title="Read this to the agent" />
      <Card variant="rows">
        <FactRow {...place} />
        <View className="gap-3 pb-4 pt-1">
          {isRefused && onAskForLocation && (
            <Button size="large" variant="tinted" label="Use my location" onPress={onAskForLocation} />
          )}
          {isRefused && !onAskForLocation && (
            <Button variant="secondary" label="Allow location in Settings" onPress={() => void openSettingsOrTell()} />
          )}
          <TextField
            optional
            label="Landmark"
            placeholder="Exit, mile marker or cross street"
            maxLength={roadsideRequestEntity.schema.shape.landmark.unwrap().maxLength ?? undefined}
            value={landmark}
            onChangeText={onLandmark}
          />
        </View>
        {vehicle && <Divider />}
        {vehicle && <VinRows vehicle={vehicle} />}
        {facts.map((fact) => (
          <Fragment key={fact.label}>
            <Divider />
            <FactRow {...fact} />
          </Fragment>
        ))}
      </Card>
      {everything !== '' && (
        <ButtonRow>
          <Button
            size="large"
            variant="secondary"
            icon={Copy}
            label="Copy all"
            onPress={() => void copyAndTell('all details', everything)}
          />
          <Button
            size="large"
            variant="secondary"
            icon={Share}
            label="Share location"
            disabled={!toShare}
            onPress={() => void shareLocation(toShare)}
          />
        </ButtonRow>
      )}
    </>
  );
}
