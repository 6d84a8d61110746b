import type { Translation } from '../../Translation';
import type { updates as english } from '../en/updates';

export const updates: Translation<typeof english> = {
  title: 'Haven- en getijgegevens',
  dataDate: 'Gegevens van',
  lastCheck: 'Laatst gecontroleerd',
  never: 'Nooit',
  checkNow: 'Nu controleren',
  checking: 'Controleren…',
  footer:
    'Halftide zoekt één keer per dag naar nieuwe sluistijden en havengegevens als er bereik is. Je eigen gegevens blijven bewaard.',
  result: {
    updated: 'Bijgewerkt naar de gegevens van {{date}}',
    upToDate: 'De gegevens zijn actueel',
    failed: 'Bijwerken is mislukt; de gegevens van {{date}} blijven in gebruik',
  },
};
