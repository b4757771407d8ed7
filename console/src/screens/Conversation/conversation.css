.pane > .banner {
  flex: none;
  margin: 12px 16px 0;
}

.conversation-header {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
  border-bottom: 1px solid var(--card-border);
  background: var(--white);
  container-type: inline-size;
}
.conversation-header hgroup {
  flex: 1;
  min-width: 0;
}
.conversation-header h2 {
  font-size: 1.0625rem;
}
.conversation-header [aria-expanded='true'] {
  background: var(--navy);
  color: var(--gold);
}

.resolve-button {
  display: flex;
  gap: 6px;
  width: auto;
  padding: 0 16px 0 12px;
  border-radius: 22px;
  font-size: 0.875rem;
  font-weight: 700;
}

.composer {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  padding: 12px 16px 8px;
  border-top: 1px solid var(--card-border);
  background: var(--sand);
}
.composer > .caption {
  text-align: center;
}
.composer-controls {
  display: flex;
  align-items: end;
  gap: 8px;
}
.composer textarea {
  flex: 1;
  min-width: 0;
  min-height: 44px;
  max-height: 30dvh;
  padding: 10px 16px;
  border: 1px solid var(--input-border);
  border-radius: 22px;
  background: var(--white);
  field-sizing: content;
  resize: none;
}
.composer textarea:focus {
  outline: 2px solid var(--navy);
  outline-offset: -1px;
}
.composer-image {
  display: flex;
  align-items: center;
  gap: 8px;
}
.composer-image img {
  width: 96px;
  height: 72px;
  border-radius: 12px;
  object-fit: cover;
}

@container (width < 480px) {
  .conversation-header .avatar,
  .resolve-button span {
    display: none;
  }
  .resolve-button {
    padding: 0 11px;
  }
}
@media (width >= 800px) {
  .back-button {
    display: none;
  }
}
@media (width >= 1200px) {
  .panel-button {
    display: none;
  }
}
