/* Components that the console and the public pages share. */

.card {
  min-width: 0;
  padding: 20px;
  border-radius: 20px;
  background: var(--surface);
  box-shadow: var(--shadow);
}

.card-page {
  display: grid;
  grid-template-columns: minmax(0, 420px);
  place-content: center;
  min-height: 100vh;
  padding: 16px;
}

.card-page > .card {
  padding: clamp(20px, 7vw, 32px);
  border-radius: 24px;
}

.card-page > .card > :is(h1, p) {
  text-align: center;
}

.card-page h1 + p {
  margin-top: -8px;
}

.dialog {
  width: min(100% - 32px, 340px);
  margin: auto;
  padding: 24px;
  border: 1px solid var(--border);
  color: inherit;
  text-align: center;
}

.dialog:popover-open {
  display: grid;
  gap: 12px;
}

.dialog::backdrop {
  background: rgb(0 0 0 / 40%);
}

.logo-disc {
  align-self: center;
  padding: 18px;
  border-radius: 50%;
  background: var(--matcha-surface);
}

.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: currentColor;
}

.icon-circle {
  display: grid;
  place-items: center;
  justify-self: center;
  width: 72px;
  height: 72px;
  border-radius: 50%;
  background: var(--matcha-surface);
  color: var(--matcha);
  font-size: 1.75rem;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 8px 20px;
  border: 0;
  border-radius: 16px;
  background: var(--primary);
  color: var(--surface);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}

.button:hover {
  filter: brightness(0.95);
}

.button:active {
  filter: brightness(0.88);
}

.button.matcha {
  background: var(--matcha);
}

.button.secondary {
  background: var(--highlight);
  box-shadow: inset 0 0 0 1px var(--border);
  color: var(--primary);
}

.stack > .button.plain {
  margin-top: -8px;
}

.button.plain {
  background: none;
  color: var(--primary);
}

.button.treat {
  background: var(--treat-surface);
  color: var(--treat);
}

.button.danger {
  background: var(--danger);
}

.button.danger.secondary {
  background: var(--danger-surface);
  box-shadow: none;
  color: var(--danger);
}

.button.compact {
  padding: 4px 14px;
  border-radius: 12px;
  font-size: 0.875rem;
}

.chip {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 2px 10px;
  border-radius: 999px;
  background: var(--highlight);
  color: var(--primary);
  font-size: 0.8125rem;
  font-weight: 700;
  vertical-align: middle;
  white-space: nowrap;
}

.banner {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--highlight);
  color: var(--primary);
  font-weight: 700;
}

:is(.chip, .banner).matcha {
  background: var(--matcha-surface);
  color: var(--matcha);
}

:is(.chip, .banner).treat {
  background: var(--treat-surface);
  color: var(--treat);
}

:is(.chip, .banner, .icon-circle).danger {
  background: var(--danger-surface);
  color: var(--danger);
}

.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
  min-width: 0;
}

.field label {
  font-size: 0.875rem;
  font-weight: 700;
}

.field :is(input, select, textarea) {
  width: 100%;
  min-height: 44px;
  padding: 8px 14px;
  border: 1px solid color-mix(in srgb, var(--text-secondary) 50%, var(--border));
  border-radius: 16px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

.field :focus-visible {
  outline-width: 2px;
  outline-offset: -1px;
}

.field [aria-invalid]:focus-visible {
  outline-color: var(--danger);
}

.field select {
  padding-right: 40px;
  background: var(--surface) url('chevron-down.svg') right 14px center / 14px no-repeat;
  appearance: none;
}

.field textarea {
  resize: vertical;
}

.field ::placeholder {
  color: var(--text-secondary);
}

.field [aria-invalid] {
  border-color: var(--danger);
}

.field-hint,
.field-error {
  color: var(--text-secondary);
  font-size: 0.875rem;
}

.field-error {
  color: var(--danger);
  font-weight: 700;
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 48px 16px;
  text-align: center;
}

.empty-state .icon-circle {
  margin-bottom: 8px;
}

.empty-state .button {
  margin-top: 12px;
}
