/** Translucent, so that each suits a dark, a light and a glass background. */
export const PLACEHOLDER_TINTS = [
  '#e5484d47',
  '#f7803c47',
  '#d9a52147',
  '#5fa84a47',
  '#1fa99a47',
  '#3b8fe047',
  '#7a6be847',
  '#cf55b047',
] as const;
