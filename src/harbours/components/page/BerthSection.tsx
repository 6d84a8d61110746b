import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { createLengthFieldSchema, describeLengthRange } from '@/i18n/fieldSchemas';
import { useLocale } from '@/i18n/hooks/useLocale';
import { Button } from '@/ui/components/Button';
import { DiscardGuard } from '@/ui/components/DiscardGuard';
import { ListRow } from '@/ui/components/ListRow';
import { Section } from '@/ui/components/Section';
import { SegmentedControl } from '@/ui/components/SegmentedControl';
import { TextField } from '@/ui/components/TextField';
import { useSaveReporter } from '@/ui/hooks/useToast';
import { GUTTER, SPACING } from '@/ui/theme/metrics';

import { BERTH_OFFSET_RANGE, type Harbour } from '../../harbour';
import { useHarbourStore } from '../../hooks/useHarbourStore';

const MINUS_PATTERN = /^\s*[-−–]/;
const SIGN_PATTERN = /^\s*[-−–+]?/;

export function BerthSection({ harbour }: { readonly harbour: Harbour }): ReactElement {
  const { t } = useTranslation('harbours');
  const { language, formatter } = useLocale();
  if (harbour.governingLevel === null) {
    return (
      <Section title={t('berth.title')}>
        <ListRow
          title={t('berth.needsLevel')}
          onPress={() => router.push({ pathname: '/harbour-figures', params: { id: harbour.id } })}
        />
      </Section>
    );
  }
  // The field's text is in the user's unit and language, so a change of either starts it afresh.
  const key = `${harbour.berthOffsetM}:${formatter.lengthUnit}:${language}`;
  return <BerthForm key={key} harbour={harbour} />;
}

function BerthForm({ harbour }: { readonly harbour: Harbour }): ReactElement {
  const { t } = useTranslation('harbours');
  const locale = useLocale();
  const store = useHarbourStore();
  const reportSave = useSaveReporter();
  const { id, berthOffsetM } = harbour;
  const savedText =
    berthOffsetM === 0 ? '' : locale.formatter.formatLengthInput(berthOffsetM, 'up');
  const { control, handleSubmit } = useForm({
    defaultValues: { offset: savedText },
    resolver: zodResolver(
      z.object({ offset: createLengthFieldSchema(locale, BERTH_OFFSET_RANGE) }),
    ),
  });
  const { field } = useController({ control, name: 'offset' });
  const isDirty = field.value !== savedText;

  async function saveOffset(offsetM: number): Promise<void> {
    if (!(await reportSave(store.saveBerthOffset(id, offsetM)))) return;
    Keyboard.dismiss();
    // Other text for the saved value, such as "0" or "1,20", does not remount the form.
    if (offsetM === berthOffsetM) field.onChange(savedText);
  }

  return (
    <Section title={t('berth.title')} footer={t('berth.footer')}>
      <View style={styles.form}>
        <DiscardGuard isDirty={isDirty} />
        <View style={styles.inset}>
          {/* The decimal keypad of iOS has no minus. The text holds the sign, so both always agree. */}
          <SegmentedControl
            options={[
              { value: '', label: t('berth.higher') },
              { value: '−', label: t('berth.deeper') },
            ]}
            value={MINUS_PATTERN.test(field.value) ? '−' : ''}
            onChange={(sign) => field.onChange(field.value.replace(SIGN_PATTERN, sign))}
          />
        </View>
        <TextField
          control={control}
          name="offset"
          label={t('berth.offset')}
          hint={describeLengthRange(locale, BERTH_OFFSET_RANGE)}
          placeholder={locale.formatter.formatDecimal(0, 1)}
          unit={locale.formatter.lengthUnit}
          keyboardType="decimal-pad"
          isShort
        />
        <View style={[styles.inset, styles.actions]}>
          {berthOffsetM !== 0 && (
            <Button
              label={t('berth.reset')}
              variant="neutral"
              isCompact
              style={styles.action}
              onPress={() => void saveOffset(0)}
            />
          )}
          <Button
            label={t('berth.save')}
            isCompact
            isDisabled={!isDirty}
            style={styles.action}
            onPress={() => void handleSubmit(({ offset }) => saveOffset(offset))()}
          />
        </View>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  form: { paddingVertical: GUTTER },
  inset: { paddingHorizontal: GUTTER },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
});
