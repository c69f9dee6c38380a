import { beforeEach, jest } from '@jest/globals';
import { offlineFailure, type OpenAccount, type Transport } from '@companion/client';
import { addTestVehicle, createStandIn, testPhone, type StandIn } from '@companion/client/testing';
import type { NewVehicle } from '@companion/domain';
import { timeoutManager } from '@tanstack/react-query';
import { configure, render, screen, userEvent } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { ExpoRoot } from 'expo-router';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { tokenVault } from '@/device/token-vault';
import { fitPart, phone } from './phone';

declare module './phone' {
  interface Phone {
    /** The stand-in, which the app reaches in place of a server unless the phone is offline. */
    backend: StandIn;
  }
}

fitPart('backend', () => createStandIn());
// A server never gives the same code twice, and the app would ignore a repeat.
beforeEach(() => void (phone.signInPage.outcome = () => randomUUID()));
// The query cache's clean-up timers outlive the app, and would keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (run, delay) => setTimeout(run, delay).unref(),
  setInterval: (run, delay) => setInterval(run, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer as NodeJS.Timeout),
  clearInterval: (timer) => clearInterval(timer as NodeJS.Timeout),
});
configure({ asyncUtilTimeout: 30_000 });

const transport: Transport = (...call) =>
  phone.network.online ? phone.backend.transport(...call) : Promise.reject(offlineFailure());

// The app's routes are loaded later, by `launchApp`, and so get this.
jest.doMock('@companion/client', () => ({
  ...jest.requireActual<object>('@companion/client'),
  httpTransport: () => transport,
}));

/** Starts the whole app, with its real routes and phone adapters. `renderRouter` would fake the timers, which stops sync. */
export async function launchApp(initialUrl = '/'): Promise<void> {
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  // The app moves by itself here, as on a phone, so an update outside act() is no mistake.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  await render(<ExpoRoot context={getMockContext(path.join(__dirname, '../../app'))} location={initialUrl} />);
}

export async function restartApp(initialUrl = '/'): Promise<void> {
  await screen.unmount();
  phone.killApp();
  await launchApp(initialUrl);
}

/** Leaves the phone as a sign-in would. A negative lifetime gives an expired token. */
export async function signedIn(lifeSeconds?: number): Promise<void> {
  const { world } = phone.backend;
  await tokenVault.write(world.issueToken(world.owner, lifeSeconds));
  phone.preferences.set('account-id', world.owner.id);
}

/** Does something on the owner's other phone, and syncs it. The app gets it with its next sync. */
export async function onOtherPhone<Result>(work: (other: OpenAccount) => Promise<Result>): Promise<Result> {
  const { world, transport: direct } = phone.backend;
  const other = testPhone(direct, world.issueToken(world.owner));
  try {
    await other.syncRows();
    const result = await work(other);
    await other.syncRows();
    return result;
  } finally {
    await other.close();
  }
}

/** A signed-in owner whose account has "Daily", a 2016 Jeep at 29,700 mi. Gives the vehicle's id. */
export async function ownerWithVehicle(changes?: Partial<NewVehicle>): Promise<string> {
  await signedIn();
  return onOtherPhone((other) => addTestVehicle(other, changes));
}

export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  const matches = await screen.findAllByRole(role, { name, disabled: false });
  // A sheet is drawn last, over whatever has the same name behind it.
  await userEvent.press(matches.at(-1)!);
}

export async function fillIn(label: string | RegExp, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
