import type { faq as english } from '../en/faq';

export const faq: typeof english = {};
