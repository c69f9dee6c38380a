/** Only a browser throws it. Its message is written for the owner. */
export class DatabaseInUseError extends Error {
  override name = 'DatabaseInUseError';

  constructor() {
    super('The app is open in another tab. Close that tab, then try again.');
  }
}
