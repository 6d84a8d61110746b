import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/ui/hooks/useToast';

import { formatPhone } from '../harbourText';

/** Returns a function that dials a number, or shows it on a device that cannot make calls. */
export function useDialler(): (phone: string) => void {
  const { t } = useTranslation('harbours');
  const showToast = useToast();
  return (phone) => {
    openURL(`tel:${phone}`).catch(() =>
      showToast(t('office.cannotCall', { phone: formatPhone(phone) })),
    );
  };
}
