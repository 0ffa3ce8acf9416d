export const defineDiagnosis = (code, en, es) => ({ code, name: { en, es } });

/** Expands the `#` in `codePattern` to the laterality digit: 1 is right and 2 is left. */
export const defineBothSides = (codePattern, en, es) => [
  defineDiagnosis(codePattern.replace('#', '1'), `${en}, right`, `${es}, lado derecho`),
  defineDiagnosis(codePattern.replace('#', '2'), `${en}, left`, `${es}, lado izquierdo`),
];
