import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatter, useLocaleStore } from '@/i18n/hooks/useLocale';
import { Button } from '@/ui/components/Button';
import { useLayout } from '@/ui/hooks/useLayout';
import { useSaveReporter } from '@/ui/hooks/useToast';
import { SPACING } from '@/ui/theme/metrics';

/** Switches between metres and feet before Settings can be reached. */
export function UnitButton(): ReactElement {
  const { t } = useTranslation('onboarding');
  const { isCramped } = useLayout();
  const { lengthUnit } = useLocaleStore();
  const reportSave = useSaveReporter();
  const otherUnit = useFormatter().lengthUnit === 'm' ? 'ft' : 'm';
  const label = t(`boat.useUnit.${otherUnit}`);
  return (
    <Button
      variant="plain"
      isCompact
      icon={isCramped ? 'swap-horizontal' : undefined}
      label={isCramped ? otherUnit : label}
      accessibilityLabel={label}
      style={styles.button}
      onPress={() => reportSave(lengthUnit.saveValue(otherUnit))}
    />
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: SPACING.xs } });
