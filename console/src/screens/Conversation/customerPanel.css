.customer-panel {
  display: grid;
  flex: none;
  grid-auto-rows: max-content;
  gap: 12px;
  width: 320px;
  overflow-y: auto;
  border-radius: 18px;
}

.detail-card {
  overflow: hidden;
  border: 1px solid var(--card-border);
  border-radius: 18px;
  background: var(--sand);
  font-size: 0.875rem;
}
.detail-card h3 {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 9px 16px;
  background: var(--charcoal);
  color: var(--gold);
  font-size: 0.75rem;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.detail-card h3 .icon {
  width: 16px;
  height: 16px;
}
.detail-card > div {
  padding: 10px 16px;
}

.detail-row {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 16px;
  padding: 2px 0;
}
.detail-row dt {
  flex: none;
  color: var(--secondary-text);
}
.detail-row dd {
  font-weight: 700;
  overflow-wrap: anywhere;
  text-align: right;
  white-space: pre-line;
}

/* Too narrow for three columns: the header's button shows the panel over the thread. */
@media (width < 1200px) {
  .customer-panel {
    position: absolute;
    inset: 85px 17px 17px auto;
    max-width: calc(100% - 34px);
    padding: 12px;
    border: 1px solid var(--card-border);
    background: var(--page);
    animation: rise 200ms;
  }
  .customer-panel[data-is-open='false'] {
    display: none;
  }
}
