.button {
  position: relative;
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-height: var(--control-height);
  padding: 0 var(--space-xl);
  border: 1px solid transparent;
  border-radius: var(--radius-control);
  color: var(--color-action);
  font: var(--font-bodyStrong);
  white-space: nowrap;
  vertical-align: middle;
}

.button:enabled:hover {
  background: var(--color-tint);
}

.button:enabled:active {
  opacity: 0.8;
}

.button:disabled {
  cursor: default;
}

.button:disabled:not(.spinner) {
  opacity: 0.45;
}

.button-filled {
  background: var(--color-action);
  color: var(--color-onAction);
}

.button-filled:enabled:hover {
  background: var(--color-actionPressed);
}

.button-outlined {
  border-color: var(--color-tintBorder);
  background: var(--color-card);
}

.button-danger {
  border-color: currentColor;
  color: var(--color-danger);
}

.button-danger:enabled:hover {
  background: var(--color-dangerTint);
}

.button-text {
  padding: 0 var(--space-md);
}

.spinner > * {
  opacity: 0;
}

.spinner::after {
  content: '';
  position: absolute;
  inset: 0;
  width: 20px;
  height: 20px;
  margin: auto;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

.link {
  color: var(--color-action);
  font: var(--font-bodyStrong);
}

.link:hover {
  text-decoration: underline;
}

.field {
  display: flex;
  flex-direction: column;
  gap: var(--space-xs);
  min-width: 0;
}

.field > label,
.field > legend,
.field-label {
  font: var(--font-label);
}

.field > legend {
  margin-bottom: var(--space-xs);
}

.field-error {
  color: var(--color-danger);
  font: var(--font-small);
}

.field-pair {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: var(--space-md);
}

.input {
  width: 100%;
  min-height: var(--control-height);
  padding: var(--space-sm) var(--space-md);
  border: 1px solid var(--color-inputBorder);
  border-radius: var(--radius-control);
  background-color: var(--color-sunken);
  color: inherit;
  font: inherit;
}

textarea {
  resize: vertical;
}

.input::placeholder {
  color: var(--color-textSecondary);
}

.input:focus-visible {
  outline-offset: -1px;
}

.input[aria-invalid='true'],
.input:out-of-range {
  border-color: var(--color-danger);
}

select.input,
.input-button {
  appearance: none;
  padding-right: var(--space-max);
  background-image: url('./chevron.svg');
  background-position: right var(--space-md) center;
  background-repeat: no-repeat;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
  cursor: pointer;
}

input:is([type='checkbox'], [type='radio']) {
  flex: none;
  width: 18px;
  height: 18px;
  margin: 3px 0;
}

.checkbox {
  display: flex;
  gap: var(--space-sm);
  padding-block: var(--space-xs);
  cursor: pointer;
}

.checkbox-row {
  display: flex;
  flex-wrap: wrap;
  column-gap: var(--space-xl);
}

.search-box {
  position: relative;
}

.search-box .icon {
  position: absolute;
  top: var(--space-md);
  left: var(--space-lg);
  color: var(--color-textSecondary);
  pointer-events: none;
}

.search-box .input {
  padding-left: var(--control-height);
  border-radius: var(--radius-pill);
  background: var(--color-card);
}

.segments {
  display: flex;
  padding: var(--space-xs);
  border-radius: var(--radius-control);
  background: var(--color-track);
}

.segments label {
  position: relative;
  flex: 1;
  padding: var(--space-sm) var(--space-xl);
  border-radius: var(--radius-chip);
  font: var(--font-smallStrong);
  text-align: center;
}

.segments label:has(:checked) {
  background: var(--color-card);
  box-shadow: var(--shadow-card);
  color: var(--color-action);
}

.segments label input {
  appearance: none;
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  border-radius: inherit;
  cursor: pointer;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);
}

.chip {
  display: flex;
  align-items: center;
  padding-left: var(--space-md);
  border: 1px solid var(--color-tintBorder);
  border-radius: var(--radius-chip);
  background: var(--color-tint);
  font: var(--font-smallStrong);
}

.chip .muted {
  margin-left: var(--space-xs);
  font: var(--font-small);
}

.chip button {
  --icon-size: 16px;
  padding: var(--space-sm);
  color: var(--color-textSecondary);
}

.chip button:hover {
  color: var(--color-danger);
}

.pill {
  display: inline-block;
  padding: var(--space-xs) var(--space-md);
  border: 1px solid;
  border-radius: var(--radius-pill);
  font: var(--font-label);
  white-space: nowrap;
}
