import { eventSource, fakeModule, fitPart, phone } from '../phone';

declare module '../phone' {
  interface Phone {
    dialer: { canCall: boolean; dialled: string[] };
    links: {
      canOpen: boolean;
      opened: string[];
      settingsOpened: number;
      /** Hands the running app a link, as the system would. */
      deliver(url: string): void;
    };
  }
}

const incoming = eventSource<{ url: string }>();

fitPart('dialer', () => ({ canCall: true, dialled: [] }));
fitPart(
  'links',
  () => ({ canOpen: true, opened: [], settingsOpened: 0, deliver: (url) => incoming.emit({ url }) }),
  () => incoming.listeners.clear(),
);

fakeModule('react-native/Libraries/Linking/Linking', {
  default: {
    async openURL(url: string) {
      const isCall = url.startsWith('tel:');
      if (!(isCall ? phone.dialer.canCall : phone.links.canOpen)) throw new Error(`Unable to open URL: ${url}`);
      (isCall ? phone.dialer.dialled : phone.links.opened).push(url);
      return true;
    },
    async openSettings() {
      phone.links.settingsOpened += 1;
    },
    getInitialURL: async () => null,
    addEventListener: (_type: string, listener: (event: { url: string }) => void) => incoming.subscribe(listener),
  },
});
