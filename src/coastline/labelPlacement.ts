import { hasBoxOverlap, type Box } from '@/ui/drawings/labelLayout';

import type { Insets, ScreenPoint, Size } from './viewport';

/** The area of a view that is free for labels. Each label that is placed takes its part of it. */
export interface LabelSpace {
  /** Returns the first candidate that is free, and marks it as occupied. */
  reserveBox<Candidate extends Box>(candidates: readonly Candidate[]): Candidate | undefined;
}

export function createLabelSpace(size: Size, obstacles: readonly Box[] = []): LabelSpace {
  const occupiedBoxes = [...obstacles];
  const view = { left: 0, top: 0, right: size.width, bottom: size.height };

  function isFree(box: Box): boolean {
    const isCutByEdge = hasBoxOverlap(box, view) && !containsBox(view, box);
    return !isCutByEdge && !occupiedBoxes.some((other) => hasBoxOverlap(box, other));
  }

  return {
    reserveBox(candidates) {
      const box = candidates.find(isFree);
      if (box) occupiedBoxes.push(box);
      return box;
    },
  };
}

export function createCentredBox(centre: ScreenPoint, { width, height }: Size): Box {
  return {
    left: centre.x - width / 2,
    right: centre.x + width / 2,
    top: centre.y - height / 2,
    bottom: centre.y + height / 2,
  };
}

/** Returns the four strips of a view that lie outside `insets`. */
export function listInsetBoxes({ width, height }: Size, insets: Insets): Box[] {
  const view = { left: 0, top: 0, right: width, bottom: height };
  return [
    { ...view, bottom: insets.top },
    { ...view, left: width - insets.right },
    { ...view, top: height - insets.bottom },
    { ...view, right: insets.left },
  ].filter(({ left, right, top, bottom }) => left < right && top < bottom);
}

function containsBox(outer: Box, inner: Box): boolean {
  return (
    outer.left <= inner.left &&
    inner.right <= outer.right &&
    outer.top <= inner.top &&
    inner.bottom <= outer.bottom
  );
}
