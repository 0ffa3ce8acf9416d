import { COLORS, RADII, SHADOWS, SPACING, TYPOGRAPHY } from '../../src/theme';

const formatPixels = value => `${value}px`;

const formatFont = ({ fontSize, lineHeight, fontFamily }) =>
  `${fontSize}px/${lineHeight}px ${fontFamily}, sans-serif`;

/** Exposes the app's theme as CSS variables, such as `--color-action` and `--space-lg`. */
export const applyThemeTokens = element => {
  const setVariables = (prefix, tokens, formatValue) =>
    Object.entries(tokens).forEach(([name, value]) =>
      element.style.setProperty(`--${prefix}-${name}`, formatValue(value)),
    );
  setVariables('color', COLORS, String);
  setVariables('space', SPACING, formatPixels);
  setVariables('radius', RADII, formatPixels);
  setVariables('shadow', SHADOWS, shadow => shadow.boxShadow);
  setVariables('font', TYPOGRAPHY, formatFont);
};
