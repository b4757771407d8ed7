/* Reversed, it opens at the newest message and stays in place as older ones load. */
.message-scroller {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  min-height: 120px;
  overflow-y: auto;
  outline-offset: -3px;
}
.message-list {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 16px;
}
.day-separator {
  margin: 8px 0 4px;
  font-weight: 500;
  text-align: center;
}

.bubble {
  display: grid;
  align-self: start;
  justify-items: start;
  gap: 4px;
  max-width: min(80%, 560px);
  padding: 10px 14px;
  border: 1px solid var(--card-border);
  border-radius: 18px 18px 18px 4px;
  background: var(--white);
  overflow-wrap: anywhere;
}
.bubble[data-sender='agent'] {
  --secondary-text: var(--text-on-dark);
  align-self: end;
  border-color: var(--navy);
  border-radius: 18px 18px 4px;
  background: var(--navy);
  color: var(--white);
}
.bubble[data-sender='agent'] :focus-visible,
.image-viewer :focus-visible {
  outline-color: var(--gold);
}
.bubble p {
  white-space: pre-wrap;
}
.bubble footer {
  justify-self: end;
}

.message-image {
  display: grid;
  place-items: center;
  width: min(280px, 50vw);
  aspect-ratio: 4 / 3;
  margin-top: 4px;
  border-radius: 12px;
  background: var(--wheat);
  color: var(--navy);
  object-fit: cover;
}

.image-viewer {
  width: 100vw;
  max-width: none;
  height: 100dvh;
  max-height: none;
  padding: 24px;
  border: 0;
  background: rgb(0 0 0 / 88%);
  cursor: zoom-out;
}
.image-viewer img {
  display: block;
  width: 100%;
  height: 100%;
  object-fit: scale-down;
}
.image-viewer .icon-button {
  position: absolute;
  top: 16px;
  right: 16px;
}
