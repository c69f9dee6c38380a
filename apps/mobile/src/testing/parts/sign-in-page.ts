import { fakeModule, fitPart, packageFile, phone } from '../phone';

declare module '../phone' {
  interface Phone {
    signInPage: {
      /** What the owner does there. A function gives the code for the page's address. */
      outcome: 'cancel' | 'stay' | 'fail' | ((page: URL) => string | Promise<string>);
      visits: { page: URL; ephemeral: boolean }[];
    };
  }
}

interface BrowserOptions {
  preferEphemeralSession?: boolean;
}

/** Resolves with the link that leads back to the app, or null if the owner closes the page. */
function visit(address: string, options: BrowserOptions): Promise<string | null> {
  const { outcome, visits } = phone.signInPage;
  if (outcome === 'fail') throw new Error('No browser could be opened');
  const page = new URL(address);
  visits.push({ page, ephemeral: options.preferEphemeralSession === true });
  if (outcome === 'cancel') return Promise.resolve(null);
  if (outcome === 'stay') return new Promise(() => {});
  return Promise.resolve(outcome(page)).then((code) => {
    const query = new URLSearchParams({ code, state: page.searchParams.get('state') ?? '' });
    return `${page.searchParams.get('redirect_uri')}?${query}`;
  });
}

fitPart('signInPage', () => ({ outcome: () => 'sign-in-code', visits: [] }));

fakeModule(packageFile('expo-web-browser', 'build/ExpoWebBrowser'), {
  default: {
    // iOS answers the caller.
    async openAuthSessionAsync(address: string, _redirect: string, options: BrowserOptions) {
      const url = await visit(address, options);
      return url ? { type: 'success', url } : { type: 'cancel' };
    },
    // Android leaves the app, and comes back with a link or without one.
    async openBrowserAsync(address: string, options: BrowserOptions) {
      const returned = visit(address, options);
      phone.app.moveToBackground();
      void returned.then((url) => {
        if (url) phone.links.deliver(url);
        phone.app.bringToFront();
      });
      return { type: 'opened' };
    },
  },
});
