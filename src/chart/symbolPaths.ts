/** Symbols that the icon font lacks, in a 24 x 24 box. Strokes are 1.9 wide with round ends. */
export const SYMBOL_PATHS = {
  lighthouse: {
    fill: 'M12 .8 16.2 4H7.8ZM8.7 10h6.6l.2 1.5-7.3 4ZM15.8 13.8l.4 3-8.7 4.7.4-3.3ZM16.5 19.1 17 23H9.3Z',
    stroke: 'M9.8 4.6v3.6M14.2 4.6v3.6M8 8.4h8',
  },
  waves: {
    fill: '',
    stroke: 'M2 6.5q2.5-2 5 0t5 0 5 0 5 0M2 12q2.5-2 5 0t5 0 5 0 5 0M2 17.5q2.5-2 5 0t5 0 5 0 5 0',
  },
  anchor: {
    fill: 'M2.5 11.5 7.5 15 2.8 17ZM21.5 11.5 16.5 15l4.7 2Z',
    stroke:
      'M12 7a2.3 2.3 0 1 0 0-4.6A2.3 2.3 0 0 0 12 7v14.2M8.5 10.5h7M3.8 15q2 5.5 8.2 6.2Q18.2 20.5 20.2 15',
  },
  sailboat: {
    fill: 'M11 2.5V14H3.5ZM12.6 1Q19.8 5 20.8 14h-8.2q2-6.5 0-13ZM2.2 15.6h19.6q-.9 2.7-3 4H5.2q-2.1-1.3-3-4Z',
    stroke: 'M2.5 22.3q2.4-1.4 4.75 0t4.75 0 4.75 0 4.75 0',
  },
} as const;

export type SymbolName = keyof typeof SYMBOL_PATHS;
