import type { LabelSpace } from '@/coastline/labelPlacement';
import type { ScreenPoint } from '@/coastline/viewport';
import { estimateTextWidth, type Box } from '@/ui/drawings/labelLayout';

export const LABEL_STYLES = {
  selected: { fontSize: 17, lineHeight: 22, weight: 'bold', color: 'textPrimary' },
  major: { fontSize: 15, lineHeight: 19, weight: 'semibold', color: 'textPrimary' },
  minor: { fontSize: 13, lineHeight: 17, weight: 'medium', color: 'textSecondary' },
} as const;

/** The second line of a label, which gives the next change. */
export const DETAIL_FONT_SIZE = 13;
export const DETAIL_LINE_HEIGHT = 15;
/** Room for the text's outline. */
export const LABEL_PADDING = 2;

export type LabelStyleName = keyof typeof LABEL_STYLES;

/** Its box is relative to the centre of its pin. */
export interface PinLabel {
  readonly text: string;
  readonly styleName: LabelStyleName;
  readonly hasDetail: boolean;
  readonly anchor: 'start' | 'middle' | 'end';
  readonly left: number;
  readonly top: number;
  readonly width: number;
  readonly height: number;
}

export interface LabelRequest {
  readonly text: string;
  readonly styleName: LabelStyleName;
  readonly centre: ScreenPoint;
  readonly pinRadius: number;
  /** The width of the widest second line of the day, so that the slider moves no label. */
  readonly detailWidth?: number;
  readonly prefersBelow?: boolean;
}

type Candidate = Box & { readonly label: PinLabel };

const MAX_TEXT_LENGTH = 24;

/** Tries each side of the pin, then each side without the second line. Null when none is free. */
export function placePinLabel(request: LabelRequest, space: LabelSpace): PinLabel | null {
  const candidate =
    (request.detailWidth ? space.reserveBox(listCandidates(request, true)) : undefined) ??
    space.reserveBox(listCandidates(request, false));
  return candidate?.label ?? null;
}

function listCandidates(request: LabelRequest, hasDetail: boolean): Candidate[] {
  const { styleName, centre, pinRadius, detailWidth = 0 } = request;
  const { fontSize, lineHeight } = LABEL_STYLES[styleName];
  const text = truncateText(request.text);
  const textWidth = Math.max(estimateTextWidth(text, fontSize), hasDetail ? detailWidth : 0);
  const width = Math.ceil(textWidth) + 2 * LABEL_PADDING;
  const height = lineHeight + (hasDetail ? DETAIL_LINE_HEIGHT : 0);

  function createCandidate(anchor: PinLabel['anchor'], left: number, top: number): Candidate {
    return {
      left: centre.x + left,
      right: centre.x + left + width,
      top: centre.y + top,
      bottom: centre.y + top + height,
      label: { text, styleName, hasDetail, anchor, left, top, width, height },
    };
  }

  const gap = pinRadius + 1;
  const sides = [
    createCandidate('end', -gap - width, -height / 2),
    createCandidate('start', gap, -height / 2),
  ];
  const ends = [gap, -gap - height].map((top) => createCandidate('middle', -width / 2, top));
  const corners = [gap, -gap - height].flatMap((top) => [
    createCandidate('start', -pinRadius, top),
    createCandidate('end', pinRadius - width, top),
  ]);
  return request.prefersBelow ? [...ends, ...sides, ...corners] : [...sides, ...ends, ...corners];
}

function truncateText(text: string): string {
  const characters = [...text];
  if (characters.length <= MAX_TEXT_LENGTH) return text;
  return `${characters.slice(0, MAX_TEXT_LENGTH - 1).join('')}…`;
}
