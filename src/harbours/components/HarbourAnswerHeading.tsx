import type { ReactElement } from 'react';

import { AnswerHeading } from '@/ui/drawings/AnswerHeading';

import type { HarbourAnswer } from '../page/harbourAnswer';
import { STATUS_TEXT_COLORS } from './statusColors';

interface HarbourAnswerHeadingProps {
  readonly answer: HarbourAnswer;
  readonly isCompact?: boolean;
}

export function HarbourAnswerHeading({
  answer: { status, hasPin, ...texts },
  isCompact,
}: HarbourAnswerHeadingProps): ReactElement {
  return (
    <AnswerHeading
      {...texts}
      pinStatus={hasPin ? status : undefined}
      emphasisColor={STATUS_TEXT_COLORS[status]}
      isCompact={isCompact}
    />
  );
}
