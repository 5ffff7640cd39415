/** Resolves when this copy of the app alone may use the device's storage. A phone runs one copy. */
export function claimStorage(_onWaiting: () => void): Promise<void> {
  return Promise.resolve();
}
