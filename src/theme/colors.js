export const COLORS = {
  page: '#F4F7F8',
  card: '#FFFFFF',
  sunken: '#F0F4F5',
  text: '#1A2B32',
  textSecondary: '#5C6B73',
  action: '#0B7285',
  actionPressed: '#005F73',
  onAction: '#FFFFFF',
  onActionFaint: 'rgba(255, 255, 255, 0.2)',
  decoration: '#5DBCD2',
  tint: '#E8F7FA',
  tintBorder: '#B8E4EE',
  border: 'rgba(0, 0, 0, 0.06)',
  inputBorder: '#74868F',
  track: '#DFE7EA',
  scrim: 'rgba(15, 23, 42, 0.5)',
  danger: '#B42318',
  dangerTint: '#FEF2F2',
  dangerBorder: '#FBD5D2',
  attention: '#92400E',
  attentionTint: '#FFF8E1',
  attentionBorder: '#FFE082',
  success: '#1B6E3C',
  successTint: '#E8F5E9',
  progress: '#4338CA',
  progressTint: '#EEF2FF',
  callPage: '#0F172A',
  callTile: '#1E293B',
  callText: '#94A3B8',
  callHangUp: '#DC2626',
};

const createTone = (color, backgroundColor, borderColor = COLORS.border) => ({
  color,
  backgroundColor,
  borderColor,
});

/** Foreground and background pairs with a contrast ratio of at least 4.5. */
export const TONES = {
  neutral: createTone(COLORS.textSecondary, COLORS.sunken),
  tint: createTone(COLORS.actionPressed, COLORS.tint, COLORS.tintBorder),
  danger: createTone(COLORS.danger, COLORS.dangerTint, COLORS.dangerBorder),
  attention: createTone(COLORS.attention, COLORS.attentionTint, COLORS.attentionBorder),
  success: createTone(COLORS.success, COLORS.successTint),
  progress: createTone(COLORS.progress, COLORS.progressTint),
};
