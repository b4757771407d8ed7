.conversation-browser {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 20px 16px 0;
}
.conversation-browser-title {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
.conversation-browser-title h2 {
  font-size: 1.375rem;
}

.search-field {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 0 12px;
  border: 1px solid var(--input-border);
  border-radius: 12px;
  background: var(--wheat);
}
.search-field:focus-within {
  outline: 2px solid var(--navy);
  outline-offset: -1px;
  background: var(--white);
}
.search-field input {
  flex: 1;
  min-width: 0;
  min-height: 44px;
  border: 0;
  outline: 0;
  background: none;
  font-size: 0.875rem;
}

.conversation-list {
  flex: 1;
  margin: 0 -16px;
  padding: 0 16px 16px;
  overflow-y: auto;
}
.conversation-list section + section {
  margin-top: 16px;
}
.conversation-list h3 {
  padding: 4px 2px 10px;
  color: var(--secondary-text);
  font-size: 0.75rem;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
.conversation-list li + li {
  margin-top: 8px;
}

.conversation-row {
  display: flex;
  gap: 12px;
  padding: 12px;
  scroll-margin: 40px 0;
  border: 1px solid var(--card-border);
  border-radius: 16px;
  background: var(--white);
  color: inherit;
  text-decoration: none;
}
.conversation-row:hover {
  border-color: var(--dark-gold);
}
.conversation-row[data-has-unread='true'] {
  box-shadow: inset 4px 0 var(--gold);
}
.conversation-row[aria-current='true'] {
  --secondary-text: var(--text-on-dark);
  border-color: var(--navy);
  background: var(--navy);
  color: var(--white);
}
.conversation-row[aria-current='true'] :is(.avatar, .unread-count) {
  background: var(--gold);
  color: var(--navy);
}

.conversation-row-text {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  gap: 0 8px;
}
.conversation-row .pill {
  justify-self: start;
  margin-top: 6px;
}
.conversation-preview {
  grid-column: 1 / -1;
  color: var(--secondary-text);
  font-size: 0.875rem;
}
[data-has-unread='true'] .conversation-preview {
  color: inherit;
}

.unread-count {
  grid-column: 2;
  justify-self: end;
  min-width: 22px;
  margin-top: 6px;
  padding: 2px 6px;
  border-radius: 11px;
  background: var(--navy);
  color: var(--gold);
  font-size: 0.75rem;
  font-weight: 700;
  text-align: center;
}
