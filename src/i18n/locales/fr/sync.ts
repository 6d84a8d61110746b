import type { Translation } from '../../Translation';
import type { sync as english } from '../en/sync';

export const sync: Translation<typeof english> = {
  title: { icloud: 'Synchronisation iCloud', googleDrive: 'Synchronisation Google Drive' },
  noAccount: {
    icloud:
      'Sur cet appareil seulement. Connectez-vous à iCloud et activez iCloud Drive dans les réglages du système.',
    googleDrive: 'Sur cet appareil seulement. Touchez pour connecter votre compte Google.',
  },
  synced: {
    icloud: 'Activé. iCloud échange les modifications dès qu’il y a du réseau.',
    googleDrive: 'À jour, vérifié à {{time}}',
  },
  outcome: {
    pending: 'Synchronisation…',
    failed:
      'Synchronisation impossible. Vos mouillages sont intacts sur cet appareil. Touchez pour réessayer.',
    quotaExceeded:
      'L’espace cloud des mouillages est plein. Les nouveaux restent sur cet appareil tant que vous n’en supprimez pas.',
    newerFormat:
      'Un autre appareil utilise un Halftide plus récent. Mettez l’app à jour pour voir ses mouillages.',
    corrupt: 'Synchronisé, sauf des données cloud endommagées, laissées telles quelles.',
    unreadable:
      'Les données cloud sont endommagées et ont été laissées telles quelles. Vos mouillages sont intacts sur cet appareil.',
  },
};
