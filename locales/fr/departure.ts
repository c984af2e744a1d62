import type { departure as english } from '../en/departure';

export const departure: typeof english = {};
