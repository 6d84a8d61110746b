import type { ReactElement } from 'react';
import Svg from 'react-native-svg';

import { HaloText } from '@/coastline/components/HaloText';
import { STATUS_TEXT_COLORS } from '@/harbours/components/statusColors';

import {
  DETAIL_FONT_SIZE,
  DETAIL_LINE_HEIGHT,
  LABEL_PADDING,
  LABEL_STYLES,
  type PinLabel,
} from '../pinLabels';
import type { LabelDetail } from '../pinText';

interface PinLabelViewProps extends PinLabel {
  readonly detail?: LabelDetail;
}

/** From the bottom of a line to its baseline. */
const DESCENT = 4.5;

export function PinLabelView({
  text,
  styleName,
  anchor,
  width,
  height,
  detail,
}: PinLabelViewProps): ReactElement {
  const { fontSize, lineHeight, weight, color } = LABEL_STYLES[styleName];
  const x = { start: LABEL_PADDING, middle: width / 2, end: width - LABEL_PADDING }[anchor];
  return (
    <Svg width={width} height={height + LABEL_PADDING}>
      <HaloText
        x={x}
        y={lineHeight - DESCENT}
        text={text}
        color={color}
        haloColor="background"
        fontSize={fontSize}
        weight={weight}
        anchor={anchor}
      />
      {detail && (
        <HaloText
          x={x}
          y={lineHeight + DETAIL_LINE_HEIGHT - DESCENT}
          text={detail.text}
          color={STATUS_TEXT_COLORS[detail.status]}
          haloColor="background"
          fontSize={DETAIL_FONT_SIZE}
          weight="semibold"
          anchor={anchor}
        />
      )}
    </Svg>
  );
}
