/**
 * Keeps the app open after an exception outside rendering, such as one in a press handler or a
 * timer. React Native treats these as fatal and closes a release build.
 */
export function handleUncaughtErrors(onError: () => void): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error) => {
    // As a non-fatal error it is only logged.
    defaultHandler(error, false);
    onError();
  });
}
