import { fakeModule, fitPart, phone } from '../phone';

declare module '../phone' {
  interface Phone {
    clipboard: { text: string; refuses: boolean };
    haptics: { played: string[]; missing: boolean };
  }
}

fitPart('clipboard', () => ({ text: '', refuses: false }));
fakeModule('expo-clipboard', {
  getStringAsync: async () => phone.clipboard.text,
  async setStringAsync(text: string) {
    if (phone.clipboard.refuses) throw new Error('The clipboard is unavailable');
    phone.clipboard.text = text;
    return true;
  },
});

async function play(pattern: string): Promise<void> {
  if (phone.haptics.missing) throw new Error('There is no vibrator');
  phone.haptics.played.push(pattern);
}

fitPart('haptics', () => ({ played: [], missing: false }));
fakeModule('expo-haptics', {
  NotificationFeedbackType: { Success: 'success', Warning: 'warning', Error: 'error' },
  notificationAsync: play,
  selectionAsync: () => play('selection'),
});
