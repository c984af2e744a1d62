/** The required variables other than DATABASE_URL. */
export const TEST_ENVIRONMENT = {
  ACCREDITATION_HASH_KEY: 'test-accreditation-hash-key-0123456789',
  OPERATIONS_API_KEY: 'test-operations-api-key-0123456789',
  TRUST_PROXY: '0',
  HOST: '127.0.0.1',
  PORT: '0',
};
