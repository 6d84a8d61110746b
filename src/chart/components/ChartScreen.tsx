import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useColors } from '@/ui/hooks/useColors';
import { useLayout } from '@/ui/hooks/useLayout';
import { GUTTER } from '@/ui/theme/metrics';

import { HarbourChart } from './HarbourChart';
import { SelectedHarbourSummary } from './SelectedHarbourSummary';

/**
 * The first screen of the stack. On a wide window `ChartLayout` draws the chart, and this is the
 * content of the side panel: the summary of a harbour that was selected by a link or before a
 * rotation, or nothing.
 */
export function ChartScreen(): ReactElement | null {
  const { harbour } = useLocalSearchParams<{ harbour?: string }>();
  const backgroundColor = useColors().surface;
  const { isWide } = useLayout();
  if (!isWide) return <HarbourChart selectedId={harbour} />;
  if (harbour === undefined) return null;
  return (
    <ScrollView style={{ backgroundColor }} contentContainerStyle={styles.summary}>
      <SelectedHarbourSummary harbourId={harbour} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ summary: { paddingVertical: GUTTER } });
