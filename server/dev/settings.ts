/** Defaults for the variables that the environment leaves unset. These keys protect nothing. */
export const DEV_VARIABLES = {
  DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/tukki_dev',
  ACCREDITATION_HASH_KEY: 'dev-accreditation-hash-key-0123456789',
  OPERATIONS_API_KEY: 'dev-operations-api-key-0123456789',
  TRUST_PROXY: '0',
  PORT: '3000',
};
