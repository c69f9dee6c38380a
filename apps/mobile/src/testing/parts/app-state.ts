import { eventSource, fakeModule, fitPart, phone } from '../phone';

declare module '../phone' {
  interface Phone {
    app: { state: string; moveToBackground(): void; bringToFront(): void };
  }
}

const changes = eventSource<string>();

function become(state: string): void {
  phone.app.state = state;
  changes.emit(state);
}

fitPart(
  'app',
  () => ({ state: 'active', moveToBackground: () => become('background'), bringToFront: () => become('active') }),
  () => changes.listeners.clear(),
);

fakeModule('react-native/Libraries/AppState/AppState', {
  default: {
    isAvailable: true,
    get currentState() {
      return phone.app.state;
    },
    addEventListener: (type: string, listener: (state: string) => void) =>
      type === 'change' ? changes.subscribe(listener) : { remove() {} },
  },
});
