export interface Session {
  accreditationNumber: string;
  token: string;
  expiresAt: string;
}
