export const ALERT_STYLES = {
  warningSign: { tone: 'danger', icon: 'alert-octagon' },
  aiRisk: { tone: 'danger', icon: 'clipboard-alert-outline' },
  pain: { tone: 'danger', icon: 'pulse' },
  adherence: { tone: 'attention', icon: 'calendar-alert-outline' },
};
