import {
  Button,
  Card,
  Icon,
  IconCircle,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  showToast,
  Text,
  useCramped,
} from '@companion/ui';
import { router } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Globe from 'lucide-react-native/icons/globe';
import IdCard from 'lucide-react-native/icons/id-card';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { openWebAddress } from '@/device/links';
import { useSignIn } from '@/features/sign-in';
import { useAccountDetails } from '@/shared/account-details';
import { useAppState, useMakerProfile } from '@/shared/app-state';
import { FailureNotice } from '@/shared/failures';
import { useDriver } from '@/shared/queries';
import { routes } from '@/shared/routes';
import { SignedOutNotice } from '@/shared/SignedOutNotice';
import { REMOVAL_QUESTION, useLeaveAccount } from '@/shared/use-leave-account';
import { OtherAccounts } from '../components/OtherAccounts';
import { SyncRows } from '../components/SyncRows';
import { useAccountDeletion } from '../queries';

async function visit(address: string): Promise<void> {
  if (!(await openWebAddress(address))) showToast(`Couldn't open ${address}`, { tone: 'caution' });
}

export function SettingsScreen(): ReactNode {
  const { ownerWebsite, sample } = useMakerProfile();
  const details = useAccountDetails().data;
  const driver = useDriver().data;
  const cramped = useCramped();
  const isGuest = details?.email === null;
  const signedIn = useAppState((state) => state.signedIn);
  const signUp = useSignIn();
  const signOut = useLeaveAccount(signedIn ? { title: 'Sign out?', confirmLabel: 'Sign out' } : REMOVAL_QUESTION);
  const deletion = useAccountDeletion();
  return (
    <Screen underTabBar title="Settings">
      <Card variant="lead" className="flex-row items-center gap-4">
        {!cramped && <IconCircle icon={UserRound} size={56} />}
        <View className="flex-1">
          <Text variant="heading">{details?.displayName ?? 'Your account'}</Text>
          <Text selectable variant="small" tone="secondary">
            {isGuest
              ? 'Your garage lasts until you sign out'
              : (details?.email ?? 'Details show once you have a signal')}
          </Text>
        </View>
      </Card>
      <SignedOutNotice />
      {isGuest && signedIn && (
        <Notice
          silent
          title="Keep your garage"
          text="Create an account or sign in to one, and this garage can move there."
          action={{ label: 'Create an account', busy: signUp.isPending, onPress: () => signUp.mutate() }}
        />
      )}
      <FailureNotice title="Couldn't create an account" error={signUp.error} />
      <OtherAccounts />
      <RowGroup>
        <ListRow
          icon={IdCard}
          title="Driver information"
          detail={[driver?.name, driver?.phone].filter(Boolean).join(' · ') || 'Add your name and phone'}
          onPress={() => router.push(routes.driver)}
        />
        <ListRow
          icon={Globe}
          title="Owner website"
          detail={sample ? 'Opens a sample page' : undefined}
          trailing={<Icon icon={ExternalLink} tone="faint" />}
          onPress={() => void visit(ownerWebsite)}
        />
      </RowGroup>
      <SyncRows />
      {sample && (
        <Notice
          silent
          title="Sample mode"
          text="Real VINs work here. The roadside number, dealers, manuals and the sample vehicles' recalls are made up."
        />
      )}
      <FailureNotice title="Couldn't sign out" error={signOut.error} />
      <Button
        variant="secondary"
        icon={LogOut}
        label={signedIn ? 'Sign out' : "Remove this account's data"}
        busy={signOut.isPending}
        onPress={() => signOut.mutate()}
      />
      <FailureNotice title="Your account wasn't deleted" error={deletion.error} />
      <Button
        variant="quiet"
        tone="danger"
        label="Delete account"
        busy={deletion.isPending}
        onPress={() => deletion.mutate()}
      />
    </Screen>
  );
}
