import { phone } from '@/testing/phone';
import { createHash } from 'node:crypto';

let browser;

function launchApp() {
  phone.killApp();
  jest.resetModules();
  browser = require('./sign-in-browser');
}

const query = () => Object.fromEntries(phone.signInPage.visits.at(-1).page.searchParams);
const challengeOf = (verifier) => createHash('sha256').update(verifier).digest('base64url');

async function leavePageOpen() {
  phone.signInPage.outcome = 'stay';
  void browser.openSignInPage();
  await new Promise(setImmediate);
}

beforeEach(launchApp);

test("the server's page opens privately, and its code comes with the challenge's verifier", async () => {
  const grant = await browser.openSignInPage();
  const [{ page, ephemeral }] = phone.signInPage.visits;
  expect(page.origin + page.pathname).toBe('http://127.0.0.1:4000/auth/sign-in');
  expect(ephemeral).toBe(true);
  expect(grant.code).toBe('sign-in-code');
  expect(query()).toMatchObject({
    redirect_uri: 'vehiclecompanion://signed-in',
    code_challenge: challengeOf(grant.codeVerifier),
  });
  expect(phone.keychain.size).toBe(0);
});

test('closing the page gives null, and a browser that fails can be tried again', async () => {
  phone.signInPage.outcome = 'cancel';
  expect(await browser.openSignInPage()).toBeNull();
  phone.signInPage.outcome = 'fail';
  await expect(browser.openSignInPage()).rejects.toThrow('No browser');
  phone.signInPage.outcome = () => 'second';
  expect(await browser.openSignInPage()).toMatchObject({ code: 'second' });
});

test('a double tap opens one page', async () => {
  const grants = await Promise.all([browser.openSignInPage(), browser.openSignInPage()]);
  expect(grants).toEqual([expect.objectContaining({ code: 'sign-in-code' }), null]);
  expect(phone.signInPage.visits).toHaveLength(1);
});

test('a return that also arrives as a link is granted once', async () => {
  let viaLink;
  phone.signInPage.outcome = (page) => {
    viaLink = browser.takeSignInReturn({ code: 'once', state: page.searchParams.get('state') });
    return 'once';
  };
  expect(await browser.openSignInPage()).toMatchObject({ code: 'once' });
  expect(await viaLink).toBeNull();
});

test('a link that arrives just after a reported cancel still signs in', async () => {
  phone.signInPage.outcome = 'cancel';
  await browser.openSignInPage();
  expect(await browser.takeSignInReturn({ code: 'late', state: query().state })).toMatchObject({ code: 'late' });
});

test('after the app was killed, only the link with the right state is granted, and only once', async () => {
  await leavePageOpen();
  launchApp();
  const returned = { code: 'survivor', state: query().state };
  expect(await browser.takeSignInReturn({ code: 'other', state: 'wrong' })).toBeNull();
  expect(await browser.takeSignInReturn({ code: 'other' })).toBeNull();

  const [first, second] = await Promise.all([browser.takeSignInReturn(returned), browser.takeSignInReturn(returned)]);
  expect(challengeOf(first.codeVerifier)).toBe(query().code_challenge);
  expect(second).toBeNull();
  launchApp();
  expect(await browser.takeSignInReturn(returned)).toBeNull();
});
