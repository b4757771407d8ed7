.inbox {
  display: grid;
  grid-template: auto minmax(0, 1fr) / 372px minmax(0, 1fr);
  height: 100dvh;
}
.inbox main {
  position: relative;
  display: flex;
  gap: 16px;
  padding: 16px 16px 16px 0;
}
.pane {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  overflow: auto;
  border: 1px solid var(--card-border);
  border-radius: 18px;
}

.top-bar {
  display: flex;
  flex-wrap: wrap;
  grid-column: 1 / -1;
  align-items: center;
  gap: 8px 12px;
  padding: 10px 16px;
  border-radius: 0 0 18px 18px;
  background: var(--navy);
  color: var(--white);
}
.top-bar h1 {
  margin-left: -6px;
  font-size: 1.25rem;
}
.top-bar h1 span {
  color: var(--gold);
}
.top-bar :focus-visible {
  outline-color: var(--gold);
}
.top-bar [aria-pressed='true'] {
  background: var(--overlay-on-dark);
}
.top-bar .banner {
  width: 100%;
}

.agent-email {
  max-width: 280px;
  color: var(--text-on-dark);
  font-size: 0.875rem;
}

.connection {
  display: flex;
  align-items: center;
  gap: 6px;
  margin-right: auto;
  padding: 3px 10px;
  border-radius: 14px;
  font-size: 0.75rem;
  font-weight: 700;
}
.connection[data-state]::before {
  content: '';
  width: 8px;
  height: 8px;
  border-radius: 50%;
  background: currentcolor;
}
.connection[data-state='connected'] {
  background: var(--overlay-on-dark);
  color: var(--green-on-dark);
}
.connection[data-state='disconnected'] {
  background: var(--warning-surface);
  color: var(--warning-text);
}

.shortcuts {
  width: min(400px, 100%);
  margin-top: 16px;
  font-size: 0.875rem;
  text-align: left;
}
.shortcuts div {
  display: flex;
  justify-content: space-between;
  gap: 32px;
  padding: 8px 0;
  border-top: 1px solid var(--divider);
}
.shortcuts kbd {
  font-family: inherit;
}

/* One column: the list, or the open conversation. */
@media (width < 800px) {
  .inbox {
    grid-template-columns: minmax(0, 1fr);
  }
  .inbox main {
    padding: 8px;
  }
  .inbox[data-has-selection='true'] nav,
  .inbox[data-has-selection='false'] main,
  .top-bar h1 span,
  .agent-email,
  .connection[data-state='connected'] {
    display: none;
  }
  .top-bar h1 {
    margin-right: auto;
  }
}
