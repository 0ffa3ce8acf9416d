/** Device calls with no visible effect in a browser. Tests read it as `window.mendstepDevice`. */
export const deviceLog = {
  utterances: [],
  crashReports: [],
  settingsOpenCount: 0,
  isKeptAwake: false,
};

window.mendstepDevice = deviceLog;
