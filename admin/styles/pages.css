.auth-page {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: var(--space-xl);
  min-height: 100vh;
  padding: var(--space-xl);
}

.auth-page .card {
  width: min(440px, 100%);
  padding: var(--space-xxxl);
}

.auth-page h1 {
  font: var(--font-title);
}

.password-field {
  position: relative;
}

.password-field .input {
  padding-right: 72px;
}

.password-field .button {
  position: absolute;
  top: 26px;
  right: var(--space-xs);
  min-height: 36px;
}

.person {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  min-width: 0;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 50%;
  background: var(--color-tint);
  box-shadow: inset 0 0 0 1px var(--color-tintBorder);
  color: var(--color-actionPressed);
  font: var(--font-smallStrong);
}

.picker-list {
  height: 212px;
  margin-top: var(--space-xs);
  border: 1px solid var(--color-track);
  border-radius: var(--radius-control);
  overflow-y: auto;
}

.picker-list .empty-state {
  padding: var(--space-xxxl) var(--space-lg);
}

.picker-option {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-md);
  padding: var(--space-sm) var(--space-lg);
  cursor: pointer;
}

.picker-option:hover,
.ticket-row:hover {
  background: var(--color-page);
}

.picker-option:has(:checked),
.ticket-row[aria-current='true'] {
  background: var(--color-tint);
}

.ticket-panes {
  display: flex;
  gap: var(--space-xl);
  height: max(480px, 100vh - 208px);
}

.ticket-queue {
  display: flex;
  flex: 2;
  flex-direction: column;
  overflow-y: auto;
}

.ticket-row {
  display: flex;
  flex: none;
  flex-direction: column;
  align-items: stretch;
  gap: var(--space-sm);
  padding: var(--space-lg) var(--space-xl);
  border-bottom: var(--hairline);
  outline-offset: -2px;
}

.ticket-excerpt {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
  overflow: hidden;
  font: var(--font-small);
}

.ticket-detail {
  display: flex;
  flex: 3;
  flex-direction: column;
  gap: var(--space-xl);
  padding: var(--space-xxl);
  overflow-y: auto;
}

.ticket-messages {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--space-md);
}

.bubble {
  align-self: flex-start;
  max-width: 85%;
}

.bubble p {
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-card) var(--radius-card) var(--radius-card) 0;
  background: var(--color-sunken);
  white-space: pre-wrap;
}

.bubble figcaption {
  margin-top: var(--space-xs);
  color: var(--color-textSecondary);
  font: var(--font-caption);
}

.bubble-reply {
  align-self: flex-end;
}

.bubble-reply p {
  border-radius: var(--radius-card) var(--radius-card) 0;
  background: var(--color-action);
  color: var(--color-onAction);
}

.bubble-reply figcaption {
  text-align: right;
}

.invite-code {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-md);
  padding: var(--space-lg) var(--space-xl);
  border-radius: var(--radius-card);
  background: var(--color-sunken);
}

.invite-code code {
  font: var(--font-title);
  letter-spacing: 0.06em;
  user-select: all;
}

.count-tiles {
  display: flex;
  gap: var(--space-md);
}

.count-tiles > div {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  justify-content: flex-end;
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-control);
  background: var(--color-sunken);
}

.count-tiles dt {
  color: var(--color-textSecondary);
  font: var(--font-small);
}

.count-tiles dd {
  font: var(--font-title);
}

progress {
  width: 100%;
}

.audit-filters {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(160px, 1fr));
  gap: var(--space-md);
  padding: var(--space-lg) var(--space-xl) var(--space-xl);
}

@media (width < 960px) {
  .ticket-panes {
    flex-direction: column;
    height: auto;
  }

  .ticket-panes > .card {
    flex: none;
  }

  .ticket-queue {
    max-height: 40vh;
  }
}
