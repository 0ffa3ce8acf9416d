export const RISK_APPEARANCES = {
  low: { tone: 'success', icon: 'check-circle-outline' },
  medium: { tone: 'attention', icon: 'alert-outline' },
  high: { tone: 'danger', icon: 'alert-octagon-outline' },
};
