export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, max: 40 };

export const RADII = { chip: 8, control: 12, card: 16, hero: 20, pill: 999 };

export const SIZES = {
  gutter: SPACING.xl,
  touchTarget: 48,
  button: 50,
  input: 52,
  tabBar: 62,
  formWidth: 480,
  contentWidth: 720,
};

export const SHADOWS = {
  card: { boxShadow: '0 1px 4px rgba(26, 43, 50, 0.06)' },
  floating: { boxShadow: '0 8px 24px rgba(26, 43, 50, 0.16)' },
};
