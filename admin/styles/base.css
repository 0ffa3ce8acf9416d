@import './fonts.css';

:root {
  --control-height: 44px;
  --hairline: 1px solid var(--color-border);
  accent-color: var(--color-action);
}

*,
::before,
::after {
  box-sizing: border-box;
}

body,
h1,
h2,
p,
ul,
dl,
dd,
figure,
fieldset,
legend {
  margin: 0;
  padding: 0;
}

body {
  background: var(--color-page);
  color: var(--color-text);
  font: var(--font-body);
  overflow-wrap: break-word;
}

h1 {
  font: var(--font-display);
}

h2 {
  font: var(--font-heading);
}

strong {
  font: var(--font-bodyStrong);
}

button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: start;
  cursor: pointer;
}

fieldset {
  min-width: 0;
  border: 0;
}

:focus-visible {
  outline: 2px solid var(--color-action);
  outline-offset: 2px;
}

.muted {
  color: var(--color-textSecondary);
}

.small {
  font: var(--font-small);
}

.nowrap {
  white-space: nowrap;
}

.icon::before {
  content: attr(data-glyph);
  display: block;
  font: var(--icon-size, 20px) / 1 MaterialDesignIcons;
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::after {
    animation: none !important;
  }
}
