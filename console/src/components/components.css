/* The colours and fonts come from the server's page.css. */

:root {
  --text-on-dark: #c4c4cb;
  --green-on-dark: #4cc38a;
  --overlay-on-dark: rgb(255 255 255 / 14%);
  --divider: rgb(26 26 46 / 12%);
  scrollbar-color: var(--input-border) transparent;
  text-rendering: geometricPrecision;
}

h1,
h2,
h3,
p,
ul,
dl,
dd {
  margin: 0;
  padding: 0;
}
ul {
  list-style: none;
}
button,
input,
textarea {
  color: inherit;
  font: inherit;
}
::placeholder {
  color: var(--secondary-text);
}
button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
  transition: scale 100ms;
}
button:active:enabled {
  scale: 0.95;
}
button:disabled {
  opacity: 0.6;
  cursor: default;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
.single-line {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.caption {
  color: var(--secondary-text);
  font-size: 0.75rem;
}

.tone-neutral {
  background: var(--wheat);
  color: var(--dark-gold);
}
.tone-success {
  background: var(--success-surface);
  color: var(--success-text);
}
.tone-info {
  background: var(--info-surface);
  color: var(--info-text);
}
.tone-warning {
  background: var(--warning-surface);
  color: var(--warning-text);
}
.tone-error {
  background: var(--error-surface);
  color: var(--error-text);
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: currentcolor;
}

.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border: 1px solid var(--input-border);
  border-radius: 50%;
  background: var(--white);
  color: var(--navy);
}
.icon-button:hover {
  background: var(--wheat);
}
.icon-button.is-primary {
  border: 0;
  background: var(--navy);
  color: var(--gold);
}

.text-button {
  flex: none;
  min-height: 44px;
  font-size: 0.875rem;
  font-weight: 700;
  text-decoration: underline;
  text-underline-offset: 3px;
}
.load-more {
  display: block;
  width: 100%;
  color: var(--dark-gold);
}

.pill {
  display: inline-block;
  padding: 2px 8px;
  border-radius: 6px;
  font-size: 0.75rem;
  font-weight: 700;
  white-space: nowrap;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 12px;
  background: var(--wheat);
  color: var(--dark-gold);
  font-weight: 700;
}

.banner {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 12px;
  min-height: 44px;
  padding: 0 12px;
  border-left: 4px solid;
  border-radius: 12px;
  font-size: 0.875rem;
}
.banner > span {
  flex: 1 1 180px;
  padding: 8px 0;
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 8px;
  margin: auto;
  padding: 32px 16px;
  text-align: center;
}
.empty-state > .icon {
  width: 72px;
  height: 72px;
  margin-bottom: 8px;
  padding: 20px;
  border-radius: 50%;
  background: var(--wheat);
  color: var(--dark-gold);
}
.empty-state h2 {
  font-size: 1.0625rem;
}
.empty-state p {
  color: var(--secondary-text);
  font-size: 0.875rem;
}

.language-switch {
  display: flex;
  gap: 4px;
}
.language-switch button {
  width: 44px;
  height: 44px;
  border-radius: 22px;
  font-size: 0.8125rem;
  font-weight: 700;
}
.language-switch [aria-pressed='true'] {
  background: var(--navy);
  color: var(--gold);
}

.spinner {
  display: block;
  flex: none;
  width: 24px;
  height: 24px;
  margin: 24px auto;
  border: 3px solid var(--gold);
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 800ms linear infinite;
}
.button .spinner {
  margin: 0;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
@keyframes rise {
  from {
    opacity: 0;
    translate: 0 8px;
  }
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
