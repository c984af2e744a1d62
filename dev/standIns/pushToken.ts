const TOKEN_LENGTH = 64;

/** Returns a random token in the form of APNs: hexadecimal digits. */
export function createPushToken(): string {
  const createDigit = (): string => Math.floor(Math.random() * 16).toString(16);
  return Array.from({ length: TOKEN_LENGTH }, createDigit).join('');
}
