/** Returns an error like those with which Expo's native modules reject. */
export function createNativeError(code) {
  return Object.assign(new Error(`Native call failed with ${code}`), { code });
}
