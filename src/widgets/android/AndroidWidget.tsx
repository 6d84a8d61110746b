// The library calls these components as plain functions, where the compiler's hooks would throw.
'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget, SvgWidget, TextWidget, type HexColor } from 'react-native-android-widget';

import { estimateTextWidth } from '@/ui/drawings/labelLayout';
import type { ColorName, Colors } from '@/ui/theme/colors';
import { RADII, SPACING } from '@/ui/theme/metrics';
import { FONT_FAMILIES } from '@/ui/theme/typography';

import { drawCurve, type Size } from '../drawCurve';
import { STATUS_TEXT_COLORS } from '../statusColors';
import {
  appendTime,
  describeRow,
  type WidgetEntry,
  type WidgetMessage,
  type WidgetRow,
} from '../widgetEntry';
import { DAY_BAR_HEIGHT, drawDayBar, drawIcon, type IconKind } from './drawShapes';
import { isClosing } from './refreshTime';

interface LayoutProps {
  /** In density-independent pixels. */
  readonly size: Size;
  readonly colors: Colors;
}

const PADDING = 14;
const PIN_SIZE = 22;
const ROW_HEIGHT = 38;
/** The height of the three lines above a single harbour's curve, with their padding. */
const HEADER_HEIGHT = 98;
const MIN_CURVE_HEIGHT = 32;
const MIN_FONT_SIZE = 11;
/** Bold text is wider than its estimate, and a truncated time is useless. */
const WIDTH_SAFETY_FACTOR = 1.08;
const MIN_LIST_WIDTH = 250;
const FILL = { width: 'match_parent', height: 'match_parent' } as const;

export function AndroidWidget({
  entry,
  ...layout
}: LayoutProps & { readonly entry: WidgetEntry }): ReactElement {
  const isList =
    entry.kind === 'harbours' && entry.rows.length > 1 && layout.size.width >= MIN_LIST_WIDTH;
  const backgroundColor = layout.colors.surface as HexColor;
  return (
    <FlexWidget style={{ ...FILL, backgroundColor, borderRadius: RADII.card, overflow: 'hidden' }}>
      {entry.kind !== 'harbours' && <Message message={entry} {...layout} />}
      {entry.kind === 'harbours' && !isList && <SingleHarbour row={entry.rows[0]} {...layout} />}
      {isList && <HarbourList rows={entry.rows} {...layout} />}
    </FlexWidget>
  );
}

function Message({ message, colors }: LayoutProps & { message: WidgetMessage }): ReactElement {
  return (
    <FlexWidget {...createLink(message.url, message.text)} style={{ ...FILL, padding: PADDING }}>
      {renderIcon(message.kind, 40, colors)}
      <FlexWidget style={{ flex: 1 }} />
      {message.harbourName !== undefined && renderText(message.harbourName, colors.textSecondary)}
      {renderText(message.text, colors.textPrimary, { fontSize: 17, maxLines: 3 })}
    </FlexWidget>
  );
}

function SingleHarbour({ row, size, colors }: LayoutProps & { row: WidgetRow }): ReactElement {
  const { icon, label, color } = getAppearance(row, row.phrase.label);
  const curveSize = { width: size.width, height: size.height - HEADER_HEIGHT };
  const time = row.timeText ?? '';
  const textWidth = size.width - 2 * PADDING;
  const timeFontSize = fitFontSize(time, textWidth, 34);
  return (
    <FlexWidget {...createLink(row.harbour.url, describeAppearance(row))} style={FILL}>
      <FlexWidget
        style={{ width: 'match_parent', flex: 1, paddingHorizontal: PADDING, paddingTop: 12 }}
      >
        <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center' }}>
          {renderName(row, colors, 15)}
          {renderIcon(icon, PIN_SIZE, colors)}
        </FlexWidget>
        {renderText(label, colors[color], { fontSize: fitFontSize(label, textWidth, 15) })}
        {renderText(time, colors.textPrimary, { fontSize: timeFontSize, isBold: true })}
      </FlexWidget>
      {curveSize.height >= MIN_CURVE_HEIGHT && (
        <SvgWidget svg={drawCurve(row, curveSize, colors)} style={curveSize} />
      )}
    </FlexWidget>
  );
}

function HarbourList({
  rows,
  ...layout
}: LayoutProps & { rows: readonly WidgetRow[] }): ReactElement {
  const rowCount = Math.max(1, Math.floor((layout.size.height - 2 * SPACING.sm) / ROW_HEIGHT));
  return (
    <FlexWidget style={{ ...FILL, paddingHorizontal: PADDING, paddingVertical: SPACING.sm }}>
      {rows.slice(0, rowCount).map((row) => (
        <HarbourListRow key={row.harbour.url} row={row} {...layout} />
      ))}
    </FlexWidget>
  );
}

function HarbourListRow({ row, size, colors }: LayoutProps & { row: WidgetRow }): ReactElement {
  const { icon, label, color } = getAppearance(row, row.phrase.shortLabel);
  const width = size.width - 2 * PADDING - PIN_SIZE - SPACING.sm;
  const text = appendTime(label, row);
  const fontSize = fitFontSize(row.harbour.name + text, width, 15);
  return (
    <FlexWidget
      {...createLink(row.harbour.url, describeAppearance(row))}
      style={{ width: 'match_parent', flex: 1, flexDirection: 'row', alignItems: 'center' }}
    >
      {renderIcon(icon, PIN_SIZE, colors)}
      <FlexWidget style={{ width, marginLeft: SPACING.sm }}>
        <FlexWidget style={{ width, flexDirection: 'row' }}>
          {renderName(row, colors, fontSize)}
          {renderText(text, colors[color], { fontSize })}
        </FlexWidget>
        <SvgWidget svg={drawDayBar(row, width, colors)} style={{ width, height: DAY_BAR_HEIGHT }} />
      </FlexWidget>
    </FlexWidget>
  );
}

function renderName(row: WidgetRow, colors: Colors, fontSize: number): ReactElement {
  return (
    <FlexWidget style={{ flex: 1, flexDirection: 'row', marginRight: SPACING.xs }}>
      <FlexWidget style={{ flex: 1 }}>
        {renderText(row.harbour.name, colors.textPrimary, { fontSize })}
      </FlexWidget>
      {row.allowanceText !== null &&
        renderText(row.allowanceText, colors.warningText, { fontSize: 13 })}
    </FlexWidget>
  );
}

function renderIcon(kind: IconKind, size: number, colors: Colors): ReactElement {
  return <SvgWidget svg={drawIcon(kind, size, colors)} style={{ width: size, height: size }} />;
}

function renderText(
  text: string,
  color: string,
  { fontSize = 15, maxLines = 1, isBold = false } = {},
): ReactElement {
  const fontFamily = isBold ? FONT_FAMILIES.bold : FONT_FAMILIES.semibold;
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      // The widget is a bitmap of fixed size, so larger text would be cut off.
      allowFontScaling={false}
      style={{ fontSize, fontFamily, color: color as HexColor }}
    />
  );
}

/** Shrinks a line that is too wide, such as a time with its day and zone. */
function fitFontSize(text: string, maxWidth: number, fontSize: number): number {
  const scale = Math.min(1, maxWidth / (estimateTextWidth(text, fontSize) * WIDTH_SAFETY_FACTOR));
  return Math.max(MIN_FONT_SIZE, Math.floor(fontSize * scale));
}

function getAppearance(
  row: WidgetRow,
  label: string,
): { icon: IconKind; label: string; color: ColorName } {
  const { status, closingLabel } = row.phrase;
  return isClosing(row)
    ? { icon: 'closing', label: closingLabel, color: 'warningText' }
    : { icon: status, label, color: STATUS_TEXT_COLORS[status] };
}

function describeAppearance(row: WidgetRow): string {
  return describeRow(row, getAppearance(row, row.phrase.label).label);
}

function createLink(url: string | null, accessibilityLabel: string): object {
  return url === null
    ? { clickAction: 'OPEN_APP', accessibilityLabel }
    : { clickAction: 'OPEN_URI', clickActionData: { uri: url }, accessibilityLabel };
}
