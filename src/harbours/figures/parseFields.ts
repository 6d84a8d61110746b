import { parseWallTime } from '@/i18n/parseWallTime';

/** Reads whole minutes, `2h30` or `2:30`. `2.30` could be hours or a decimal, and gives null. */
export function parseOffsetMin(text: string): number | null {
  const bareText = text.replace(/min\.?\s*$/i, '').trim();
  if (/^\d+$/.test(bareText)) return Number(bareText);
  return /[h:u]/i.test(bareText) ? parseWallTime(bareText) : null;
}

/** Returns the digits to dial, with a leading plus for an international number. Otherwise null. */
export function parsePhone(text: string): string | null {
  const phone = text
    // Contact lists wrap a copied number in invisible direction marks.
    .replace(/[\s\u200e\u200f\u202a-\u202e]/g, '')
    .replace(/^00/, '+')
    .replace(/^(\+\d+)\(0\)/, '$1')
    .replace(/[.()/\-‐‑–]/g, '');
  return /^\+?\d{6,15}$/.test(phone) ? phone : null;
}
