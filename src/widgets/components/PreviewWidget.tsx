import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { getDayInterval, getLocalDate } from '@/time/zones';
import { AppText, type AppTextProps } from '@/ui/components/AppText';
import { IconDisc } from '@/ui/components/IconDisc';
import { DayBar } from '@/ui/drawings/DayBar';
import { estimateTextWidth } from '@/ui/drawings/labelLayout';
import { StatusPin } from '@/ui/drawings/StatusPin';
import { useColors } from '@/ui/hooks/useColors';
import { RADII, SPACING } from '@/ui/theme/metrics';
import { TEXT_VARIANTS, type TextVariant } from '@/ui/theme/typography';

import { drawCurve } from '../drawCurve';
import { STATUS_TEXT_COLORS } from '../statusColors';
import {
  appendTime,
  describeRow,
  listOpenSpans,
  type WidgetEntry,
  type WidgetMessage,
  type WidgetRow,
} from '../widgetEntry';

interface PreviewWidgetProps {
  readonly entry: WidgetEntry;
  readonly family: 'small' | 'medium' | 'watch';
  readonly width: number;
}

export const PREVIEW_HEIGHT = 164;

const PADDING = 14;
const PIN_SIZE = 21;
const CURVE_HEIGHT = 68;
const TIME_VARIANTS = ['display', 'title', 'body'] as const;
const MESSAGE_ICONS = { locked: 'lock-closed', noFavourites: 'star', outdated: 'refresh' } as const;

/** A picture of one widget. Like the real one, it has a fixed size. */
export function PreviewWidget({ entry, family, width }: PreviewWidgetProps): ReactElement {
  const { t } = useTranslation('widgets');
  const colors = useColors();
  const allRows = entry.kind === 'harbours' ? entry.rows : [];
  const rows = family === 'medium' ? allRows : allRows.slice(0, 1);
  const text =
    entry.kind === 'harbours' ? rows.map((row) => describeRow(row)).join('. ') : entry.text;
  const isWatch = family === 'watch';
  const watchStyle = { backgroundColor: colors.background, borderColor: colors.textSecondary };
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={t(`preview.${family}`, { text })}
      style={[
        styles.widget,
        { width, backgroundColor: colors.surface },
        isWatch && [styles.watch, watchStyle],
      ]}
    >
      {entry.kind !== 'harbours' && <Message message={entry} />}
      {rows.length === 1 && <SingleHarbour row={rows[0]} width={width} />}
      {rows.length > 1 && (
        <View style={styles.list}>
          {rows.map((row) => (
            <HarbourListRow key={row.harbour.url} row={row} width={width} />
          ))}
        </View>
      )}
    </View>
  );
}

function Message({ message }: { message: WidgetMessage }): ReactElement {
  return (
    <View style={styles.message}>
      <IconDisc name={MESSAGE_ICONS[message.kind]} />
      <View>
        {message.harbourName !== undefined && (
          <WidgetText weight="regular" color="textSecondary">
            {message.harbourName}
          </WidgetText>
        )}
        <WidgetText variant="label" numberOfLines={3}>
          {message.text}
        </WidgetText>
      </View>
    </View>
  );
}

function SingleHarbour({ row, width }: { row: WidgetRow; width: number }): ReactElement {
  const { status, label } = row.phrase;
  const curveSvg = drawCurve(row, { width, height: CURVE_HEIGHT }, useColors());
  const textWidth = width - 2 * PADDING;
  // The allowance takes a line, which leaves no room for the largest style.
  const timeVariants = row.allowanceText === null ? TIME_VARIANTS : TIME_VARIANTS.slice(1);
  return (
    <>
      <View style={styles.header}>
        <View style={styles.line}>
          <WidgetText style={styles.fill}>{row.harbour.name}</WidgetText>
          <StatusPin status={status} size={PIN_SIZE} />
        </View>
        <WidgetText variant={selectVariant(label, textWidth)} color={STATUS_TEXT_COLORS[status]}>
          {label}
        </WidgetText>
        <WidgetText
          variant={selectVariant(row.timeText ?? '', textWidth, timeVariants)}
          weight="bold"
        >
          {row.timeText}
        </WidgetText>
        <AllowanceTag row={row} />
      </View>
      <SvgXml xml={curveSvg} />
    </>
  );
}

function HarbourListRow({ row, width }: { row: WidgetRow; width: number }): ReactElement {
  const { status, shortLabel } = row.phrase;
  const { name, timeZone } = row.harbour;
  const day = getDayInterval(getLocalDate(row.timeMs, timeZone), timeZone);
  const text = appendTime(shortLabel, row);
  const variant = selectVariant(name + text, width - 2 * PADDING - PIN_SIZE - SPACING.sm);
  return (
    <View style={styles.listRow}>
      <StatusPin status={status} size={PIN_SIZE} />
      <View style={styles.listRowBody}>
        <View style={styles.line}>
          <WidgetText variant={variant} style={styles.fill}>
            {name}
          </WidgetText>
          <AllowanceTag row={row} />
          <WidgetText variant={variant} color={STATUS_TEXT_COLORS[status]}>
            {text}
          </WidgetText>
        </View>
        <DayBar period={day} windows={listOpenSpans(row, day)} markerMs={row.timeMs} height={7} />
      </View>
    </View>
  );
}

function AllowanceTag({ row }: { row: WidgetRow }): ReactElement | null {
  if (row.allowanceText === null) return null;
  return (
    <WidgetText variant="caption" color="warningText">
      {row.allowanceText}
    </WidgetText>
  );
}

/** The real widgets also shrink a long line before they truncate it. */
function selectVariant(
  text: string,
  maxWidth: number,
  variants: readonly TextVariant[] = ['body'],
): TextVariant {
  const fitsWidth = (variant: TextVariant): boolean =>
    estimateTextWidth(text, TEXT_VARIANTS[variant].fontSize) < maxWidth;
  return variants.find(fitsWidth) ?? 'caption';
}

function WidgetText(props: AppTextProps): ReactElement {
  return <AppText weight="semibold" numberOfLines={1} maxFontSizeMultiplier={1} {...props} />;
}

const styles = StyleSheet.create({
  widget: { height: PREVIEW_HEIGHT, borderRadius: RADII.card, overflow: 'hidden' },
  watch: { borderRadius: 34, borderWidth: 2 },
  message: { flex: 1, justifyContent: 'space-between', padding: PADDING },
  header: { flex: 1, paddingHorizontal: PADDING, paddingTop: PADDING },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fill: { flex: 1 },
  list: { flex: 1, justifyContent: 'space-evenly', paddingHorizontal: PADDING },
  listRow: { flexDirection: 'row', gap: SPACING.sm },
  listRowBody: { flex: 1, gap: 6 },
});
