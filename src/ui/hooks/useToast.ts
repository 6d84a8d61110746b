import { useTranslation } from 'react-i18next';

import { createRequiredContext } from '../createRequiredContext';

/** The hook returns a function that shows a short message over the current screen. */
export const [ToastContext, useToast] = createRequiredContext<(message: string) => void>('Toast');

/** Returns a function that awaits a save, reports a failure to the user and says if it succeeded. */
export function useSaveReporter(): (save: Promise<unknown>) => Promise<boolean> {
  const { t } = useTranslation();
  const showToast = useToast();
  return (save) =>
    save.then(
      () => true,
      () => {
        showToast(t('error.saveFailed'));
        return false;
      },
    );
}
