import { Notice, showToast } from '@companion/ui';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { askForNotifications } from '@/device/notifications';
import { FailureNotice } from '@/shared/failures';
import { openSettingsOrTell } from '@/shared/open-settings';
import { PERMISSION_KEY, useReminderPermission } from '../reminders';

/** The system's question comes only after the owner asks for reminders. */
export function ReminderOffer(): ReactNode {
  const queries = useQueryClient();
  const permission = useReminderPermission().data;
  const ask = useMutation({
    mutationFn: askForNotifications,
    onSuccess(answer) {
      queries.setQueryData(PERMISSION_KEY, answer);
      if (answer === 'granted') showToast('Reminders are on');
    },
  });
  if (ask.error) return <FailureNotice title="Couldn't turn on reminders" error={ask.error} onRetry={ask.mutate} />;
  if (permission === 'denied') {
    return (
      <Notice
        silent
        icon={BellOff}
        title="Reminders are off"
        text="Allow notifications in Settings to hear when a service is due."
        action={{ label: 'Open Settings', onPress: () => void openSettingsOrTell() }}
      />
    );
  }
  if (permission !== 'unasked') return null;
  return (
    <Notice
      silent
      tone="action"
      icon={Bell}
      title="Hear when it's time"
      text="One reminder when a service is due soon, and one when it's due."
      action={{ label: 'Turn on reminders', onPress: ask.mutate, busy: ask.isPending }}
    />
  );
}
