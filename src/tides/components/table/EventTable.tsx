import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLocale } from '@/i18n/hooks/useLocale';
import { AppText } from '@/ui/components/AppText';
import { Badge } from '@/ui/components/Badge';
import { Card } from '@/ui/components/Card';
import { Divider } from '@/ui/components/Divider';
import { useLayout } from '@/ui/hooks/useLayout';
import { GUTTER, SPACING } from '@/ui/theme/metrics';

import type { TideEvent } from '../../tideTable';
import { describeEvent, describeShape, describeTimeZones } from '../../tideText';
import { ExtremeSymbol } from './ExtremeSymbol';

interface EventTableProps {
  events: readonly TideEvent[];
  timeZone: string;
}

interface EventRowProps {
  event: TideEvent;
  timeZone: string;
}

const COLUMNS = ['time', 'height', 'range', 'coefficient'] as const;
/** Screen width divided by the font scale: below it the five columns do not fit. */
const MIN_TABLE_WIDTH = 318;
/** Below this the symbols and the coefficient's badge are dropped, and the figures are smaller. */
const MIN_REGULAR_WIDTH = 370;

function useScaledWidth(): number {
  return useLayout().screenWidth / useWindowDimensions().fontScale;
}

function useColumnStyles(): Record<'kind' | (typeof COLUMNS)[number], { flex: number }> {
  const isRegularWidth = useScaledWidth() >= MIN_REGULAR_WIDTH;
  return {
    kind: { flex: isRegularWidth ? 60 : 42 },
    time: { flex: 62 },
    height: { flex: 72 },
    range: { flex: 74 },
    coefficient: { flex: isRegularWidth ? 62 : 48 },
  };
}

export function EventTable({ events, timeZone }: EventTableProps): ReactElement {
  const { t } = useTranslation('tides');
  const locale = useLocale();
  const hasColumns = useScaledWidth() >= MIN_TABLE_WIDTH;
  const columnStyles = useColumnStyles();
  const zoneNote = describeTimeZones(locale, events, timeZone);
  return (
    <Card style={styles.card}>
      {hasColumns && (
        <View aria-hidden style={[styles.cells, styles.header]}>
          <View style={columnStyles.kind} />
          {COLUMNS.map((column) => (
            <AppText
              key={column}
              variant="caption"
              color="textSecondary"
              align="right"
              style={columnStyles[column]}
            >
              {t(`column.${column}`)}
            </AppText>
          ))}
        </View>
      )}
      {events.map((event, index) => {
        const note = [
          !zoneNote && locale.formatter.getZoneLabel(event.timeMs, timeZone),
          describeShape(locale, event, timeZone),
        ].filter(Boolean);
        const Cells = hasColumns ? ColumnCells : StackedCells;
        return (
          <View key={event.timeMs} accessible aria-label={describeEvent(locale, event, timeZone)}>
            {(hasColumns || index > 0) && <Divider inset={0} />}
            <View style={styles.row}>
              <Cells event={event} timeZone={timeZone} />
              {note.length > 0 && <AppText color="textSecondary">{note.join(' · ')}</AppText>}
            </View>
          </View>
        );
      })}
      {zoneNote && (
        <>
          <Divider inset={0} />
          <AppText color="textSecondary" style={styles.zoneNote}>
            {zoneNote}
          </AppText>
        </>
      )}
    </Card>
  );
}

function ColumnCells({ event, timeZone }: EventRowProps): ReactElement {
  const { t } = useTranslation('tides');
  const { formatLength, formatWallTime } = useLocale().formatter;
  const isRegularWidth = useScaledWidth() >= MIN_REGULAR_WIDTH;
  const columnStyles = useColumnStyles();
  const variant = isRegularWidth ? 'label' : 'body';
  return (
    <View style={styles.cells}>
      <View style={[styles.cells, styles.kind, columnStyles.kind]}>
        {isRegularWidth && <ExtremeSymbol kind={event.kind} />}
        <AppText variant={variant} weight="medium">
          {t(`kind.${event.kind}`)}
        </AppText>
      </View>
      <AppText variant={variant} weight="bold" align="right" style={columnStyles.time}>
        {formatWallTime(event.timeMs, timeZone)}
      </AppText>
      <AppText variant={variant} weight="medium" align="right" style={columnStyles.height}>
        {formatLength(event.heightM, 'down')}
      </AppText>
      <AppText variant={variant} weight="medium" align="right" style={columnStyles.range}>
        {event.rangeM !== null && formatLength(event.rangeM, 'nearest')}
      </AppText>
      <View style={[styles.coefficient, columnStyles.coefficient]}>
        {event.coefficient !== null &&
          (isRegularWidth ? (
            <Badge tone="info" label={String(event.coefficient)} />
          ) : (
            <AppText weight="bold" color="primary">
              {event.coefficient}
            </AppText>
          ))}
      </View>
    </View>
  );
}

function StackedCells({ event, timeZone }: EventRowProps): ReactElement {
  const { t } = useTranslation('tides');
  const { formatLength, formatWallTime } = useLocale().formatter;
  const { kind, timeMs, heightM, rangeM, coefficient } = event;
  return (
    <>
      <AppText weight="semibold" color={kind === 'high' ? 'primary' : 'textSecondary'}>
        {t(`kindName.${kind}`)}
      </AppText>
      <AppText variant="title">
        {`${formatWallTime(timeMs, timeZone)} · ${formatLength(heightM, 'down')}`}
      </AppText>
      {rangeM !== null && (
        <AppText color="textSecondary">
          {`${t('range', { range: formatLength(rangeM, 'nearest') })}, ${t('coefficient', { coefficient })}`}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: GUTTER },
  header: { paddingTop: 10, paddingBottom: SPACING.sm },
  row: { minHeight: 46, justifyContent: 'center', gap: 2, paddingVertical: SPACING.sm },
  cells: { flexDirection: 'row', alignItems: 'center' },
  kind: { gap: 6 },
  coefficient: { alignItems: 'flex-end' },
  zoneNote: { paddingVertical: 10 },
});
