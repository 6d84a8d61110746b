import { useId } from 'react';

/** A per-instance prefix for gradient, mask and clip ids, limited to characters valid in `url(#…)`. */
export function useSvgId(): string {
  return `svg${useId().replace(/\W/g, '')}`;
}
