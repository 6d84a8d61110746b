import type { ReactElement } from 'react';
import { ClipPath, Path } from 'react-native-svg';

interface ClipShapeProps {
  readonly id: string;
  /** SVG path data. */
  readonly path: string;
}

/**
 * Use this instead of `ClipPath`. On Android, react-native-svg caches a clip's first shape and
 * ignores later ones, so a curve would keep another day's windows. The key replaces the native view.
 */
export function ClipShape({ id, path }: ClipShapeProps): ReactElement {
  return (
    <ClipPath key={path} id={id}>
      <Path d={path} />
    </ClipPath>
  );
}
