import { helpTypeSchema } from '@companion/domain';
import { Button, ChoiceChips, ListRow, RowGroup, Screen, Text } from '@companion/ui';
import { router, useLocalSearchParams } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useLocation } from '@/device/location';
import { useAppState, useMakerProfile } from '@/shared/app-state';
import { callOrShow } from '@/shared/call-or-show';
import { CopyButton } from '@/shared/CopyButton';
import { FailureNotice } from '@/shared/failures';
import { useDriver, useOwnedVehicles } from '@/shared/queries';
import { goBack, routes } from '@/shared/routes';
import { AgentCard } from '../components/AgentCard';
import { CallStarted } from '../components/CallStarted';
import { HelpChoice, SafetyAdvice } from '../components/HelpChoice';
import { RequestLog } from '../components/RequestLog';
import { TowDestination } from '../components/TowDestination';
import { phoneLines, type PhoneLine } from '../phone-lines';
import { useCallLog } from '../use-call-log';

// With very large text a fixed call button would leave no room for the rest, so both calls lead the page instead.
const MOST_OF_WINDOW = 0.35;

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
  const { height } = useWindowDimensions();
  const [isCramped, setCramped] = useState(false);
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
    <View
      className="gap-2"
      onLayout={({ nativeEvent }) => nativeEvent.layout.height > height * MOST_OF_WINDOW && setCramped(true)}
    >
      {callStarted && <CallStarted onNote={requestId ? () => setNotesOf(requestId) : undefined} />}
      {profile.sample && !second && (
        <Text variant="small" weight="medium" tone="caution" className="text-center">
          This is a sample number. It reaches no one.
        </Text>
      )}
      <Button size="call" icon={Phone} label={first.label} detail={first.number} onPress={() => call(first)} />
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
      trailing={!isCramped && emergency}
      footer={!isCramped && calling}
    >
      {isCramped && emergency}
      {isCramped && calling}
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
            detail="Your callback number, and a second roadside number such as a motor club's"
            onPress={() => router.push(routes.driver)}
          />
        )}
      </RowGroup>
      <RequestLog vehicleId={vehicle?.id ?? null} openId={notesOf} onOpen={setNotesOf} />
    </Screen>
  );
}
