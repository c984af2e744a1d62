import type { Generated } from 'kysely';

export interface AuthTables {
  /** Deleting a row also deletes its sessions and its airport trip. */
  accreditations: { accreditation_hash: string };
  sessions: {
    id: Generated<string>;
    token_hash: string;
    accreditation_hash: string;
    expires_at: Date;
  };
}
