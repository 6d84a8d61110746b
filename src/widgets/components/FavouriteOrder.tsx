import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFavouriteIds, useHarbour } from '@/harbours/hooks/useHarbours';
import { useHarbourStore } from '@/harbours/hooks/useHarbourStore';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { Card } from '@/ui/components/Card';
import { IconButton } from '@/ui/components/IconButton';
import { Section } from '@/ui/components/Section';
import { StatusView } from '@/ui/components/StatusView';
import { playSelectionHaptic } from '@/ui/haptics';
import { useSaveReporter } from '@/ui/hooks/useToast';
import { GUTTER, SPACING } from '@/ui/theme/metrics';

import { WIDGET_HARBOUR_COUNT } from '../snapshot';

export function FavouriteOrder(): ReactElement {
  const { t } = useTranslation('widgets');
  const favouriteIds = useFavouriteIds();
  const chooseAction = { label: t('favourites.choose'), onPress: () => router.push('/harbours') };
  if (favouriteIds.length === 0) {
    return (
      <Card>
        <StatusView
          icon="star-outline"
          title={t('favourites.emptyTitle')}
          message={t('favourites.emptyMessage')}
          action={chooseAction}
        />
      </Card>
    );
  }

  const rows = favouriteIds.map((id, index) => (
    <FavouriteRow key={id} harbourId={id} index={index} count={favouriteIds.length} />
  ));
  return (
    <>
      <Section title={t('favourites.shown')} footer={t('favourites.footer')}>
        {rows.slice(0, WIDGET_HARBOUR_COUNT)}
      </Section>
      {rows.length > WIDGET_HARBOUR_COUNT && (
        <Section title={t('favourites.others')}>{rows.slice(WIDGET_HARBOUR_COUNT)}</Section>
      )}
      <Button {...chooseAction} variant="tonal" icon="star-outline" />
    </>
  );
}

interface FavouriteRowProps {
  readonly harbourId: string;
  readonly index: number;
  readonly count: number;
}

function FavouriteRow({ harbourId, index, count }: FavouriteRowProps): ReactElement {
  const { t } = useTranslation('widgets');
  const { moveFavourite } = useHarbourStore();
  const reportSave = useSaveReporter();
  const name = useHarbour(harbourId)?.shortName;

  function moveTo(toIndex: number): void {
    playSelectionHaptic();
    void reportSave(moveFavourite(harbourId, toIndex));
  }

  return (
    <View style={styles.row}>
      <AppText variant="label" style={styles.name}>
        {name}
      </AppText>
      <View style={styles.buttons}>
        <IconButton
          icon="arrow-up"
          color="primary"
          accessibilityLabel={t('favourites.moveUp', { name })}
          isDisabled={index === 0}
          onPress={() => moveTo(index - 1)}
        />
        <IconButton
          icon="arrow-down"
          color="primary"
          accessibilityLabel={t('favourites.moveDown', { name })}
          isDisabled={index === count - 1}
          onPress={() => moveTo(index + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: GUTTER,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  name: { flex: 1 },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
});
