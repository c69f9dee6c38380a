import { jest } from '@jest/globals';
import { fitPart, phone } from '../phone';

declare module '../phone' {
  interface Phone {
    /** What was built into the app. With no `profile`, it is the sample one. */
    build: { profile?: object; metroHost?: string };
  }
}

const expoConfig = {
  scheme: 'vehiclecompanion',
  get hostUri() {
    return phone.build.metroHost;
  },
  extra: {
    get profile() {
      return phone.build.profile ?? require('@companion/domain').sampleProfile;
    },
  },
};

fitPart('build', () => ({ metroHost: '127.0.0.1:8081' }));

jest.doMock('expo-constants', () => {
  const actual = jest.requireActual<{ default: object }>('expo-constants');
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});
