export { COLORS, TONES } from './colors';
export { RADII, SHADOWS, SIZES, SPACING } from './metrics';
export { FONTS, TYPOGRAPHY } from './typography';
