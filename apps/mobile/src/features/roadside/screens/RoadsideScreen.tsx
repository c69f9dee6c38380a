import { helpTypeSchema } from '@companion/domain';
import { Button, ChoiceChips, ListRow, RowGroup, Screen, useCramped } from '@companion/ui';
import { router, useLocalSearchParams } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLocation } from '@/device/location';
import { useAppState, useMakerProfile } from '@/shared/app-state';
import { callOrShow } from '@/shared/call-or-show';
import { CopyButton } from '@/shared/CopyButton';
import { FailureNotice } from '@/shared/failures';
import { useDriver, useOwnedVehicles } from '@/shared/queries';
import { RoadsideCallButton } from '@/shared/RoadsideCallButton';
import { goBack, routes } from '@/shared/routes';
import { AgentCard } from '../components/AgentCard';
import { CallStarted } from '../components/CallStarted';
import { HelpChoice } from '../components/HelpChoice';
import { RequestLog } from '../components/RequestLog';
import { SafetyAdvice } from '../components/SafetyAdvice';
import { TowDestination } from '../components/TowDestination';
import { phoneLines, type PhoneLine } from '../phone-lines';
import { useCallLog } from '../use-call-log';

/** The call button needs only the built-in profile. Everything else here may be missing, slow or broken. */
export function RoadsideScreen(): ReactNode {
  const params = useLocalSearchParams<{ vehicleId?: string; type?: string }>();
  const profile = useMakerProfile();
  const hasAccount = useAppState((state) => state.account !== null);
  const vehicles = useOwnedVehicles().data ?? [];
  const lines = phoneLines(profile, useDriver().data);
  // The system's question would cover the call button, so it waits until the driver asks.
  const [mayAsk, setMayAsk] = useState(false);
  const location = useLocation({ mayAsk });
  const [vehicleId, setVehicleId] = useState(params.vehicleId);
  const [type, setType] = useState(helpTypeSchema.catch('tow').parse(params.type));
  const [landmark, setLandmark] = useState('');
  const [callStarted, setCallStarted] = useState(false);
  const [notesOf, setNotesOf] = useState<string | null>(null);
  // With large text a fixed call button would leave no room for the rest, so both calls lead the page instead.
  const cramped = useCramped();
  const vehicle = vehicles.find(({ id }) => id === vehicleId) ?? vehicles[0];
  const { logCall, requestId, error } = useCallLog({
    vehicleId: vehicle?.id ?? vehicleId ?? null,
    type,
    location,
    landmark,
  });

  function call({ number }: PhoneLine): void {
    void callOrShow(number).then(setCallStarted);
    logCall();
  }

  const [first, second] = lines;
  const calling = (
    <View className="gap-2">
      {callStarted && <CallStarted onNote={requestId ? () => setNotesOf(requestId) : undefined} />}
      <RoadsideCallButton {...first} isSample={profile.sample && !second} onPress={() => call(first)} />
    </View>
  );
  const emergency = (
    <Button
      size="large"
      variant="tinted"
      tone="danger"
      label={`Call ${profile.emergencyNumber}`}
      onPress={() => void callOrShow(profile.emergencyNumber)}
    />
  );
  return (
    <Screen
      label={vehicle?.nickname}
      title="Roadside"
      onBack={() => goBack()}
      trailing={!cramped && emergency}
      footer={!cramped && calling}
    >
      {cramped && emergency}
      {cramped && calling}
      <FailureNotice title="This request couldn't be saved" error={error} />
      {vehicles.length > 1 && (
        <ChoiceChips
          label="Vehicle"
          options={vehicles.map(({ id, nickname }) => ({ value: id, label: nickname }))}
          value={vehicle?.id}
          onChange={setVehicleId}
        />
      )}
      <HelpChoice value={type} onChange={setType} />
      {second && (
        <Button
          size="large"
          variant="secondary"
          icon={Phone}
          label={second.label}
          detail={profile.sample ? `${second.number} reaches no one` : second.number}
          onPress={() => call(second)}
        />
      )}
      <AgentCard
        vehicle={vehicle}
        location={location}
        landmark={landmark}
        onLandmark={setLandmark}
        onAskForLocation={mayAsk ? undefined : () => setMayAsk(true)}
      />
      {type === 'tow' && hasAccount && <TowDestination vehicle={vehicle} />}
      <SafetyAdvice type={type} />
      <RowGroup>
        <ListRow
          icon={Phone}
          title={first.number}
          detail="To call from another phone"
          trailing={<CopyButton what="number" text={first.number} />}
        />
        {hasAccount && (
          <ListRow
            icon={UserRound}
            title="Your numbers"
            detail="Add a callback number or your motor club"
            onPress={() => router.push(routes.driver)}
          />
        )}
      </RowGroup>
      <RequestLog vehicleId={vehicle?.id ?? null} openId={notesOf} onOpen={setNotesOf} />
    </Screen>
  );
}
