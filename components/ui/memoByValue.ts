import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type FunctionComponent, type NamedExoticComponent } from 'react';

/**
 * Like `memo`, but compares plain objects and arrays by value, so that a row whose props are derived
 * anew on every poll renders only when they differ. Functions are still compared by identity.
 */
export function memoByValue<TProps extends object>(
  component: FunctionComponent<TProps>,
): NamedExoticComponent<TProps> {
  return memo(component, (previous, next) => replaceEqualDeep(previous, next) === previous);
}
