import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { SYMBOL_PATHS, type SymbolName } from '../symbolPaths';

interface SymbolShapeProps {
  readonly name: SymbolName;
  readonly color: string;
}

/** SVG elements in a 24 x 24 box. */
export function SymbolShape({ name, color }: SymbolShapeProps): ReactElement {
  const { fill, stroke } = SYMBOL_PATHS[name];
  return (
    <>
      <Path d={fill} fill={color} />
      <Path d={stroke} fill="none" stroke={color} strokeWidth={1.9} strokeLinecap="round" />
    </>
  );
}
