/** Each weight is a family of its own, which is how Android finds a loaded font. */
export const FONT_FAMILIES = { medium: 'ZenKakuMedium', bold: 'ZenKakuBold' } as const;

export const FONT_SIZES = {
  micro: 11.5,
  small: 13,
  body: 15,
  heading: 18,
  title: 26,
  figure: 32,
  giant: 56,
  poster: 128,
} as const;
