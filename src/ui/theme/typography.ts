/** Each weight is its own family, because Android does not select weights of a loaded font. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

interface TextVariantStyle {
  readonly fontSize: number;
  readonly lineHeight: number;
  readonly letterSpacing: number;
  readonly weight: FontWeight;
  /** Upper limit of the system text size. Large styles grow less, as the system's own do. */
  readonly maxFontScale: number;
}

export const TEXT_VARIANTS = {
  display: { fontSize: 34, lineHeight: 40, letterSpacing: -1, weight: 'bold', maxFontScale: 1.3 },
  headline: {
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.7,
    weight: 'bold',
    maxFontScale: 1.4,
  },
  value: { fontSize: 24, lineHeight: 30, letterSpacing: -0.4, weight: 'bold', maxFontScale: 1.6 },
  title: { fontSize: 20, lineHeight: 25, letterSpacing: -0.3, weight: 'bold', maxFontScale: 1.8 },
  label: { fontSize: 17, lineHeight: 22, letterSpacing: -0.2, weight: 'semibold', maxFontScale: 2 },
  body: { fontSize: 15, lineHeight: 20, letterSpacing: -0.1, weight: 'regular', maxFontScale: 2 },
  caption: { fontSize: 13, lineHeight: 17, letterSpacing: 0, weight: 'medium', maxFontScale: 2 },
} as const satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
