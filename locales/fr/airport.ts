import type { airport as english } from '../en/airport';

export const airport: typeof english = {};
