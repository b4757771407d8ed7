.log-in {
  --circle: rgb(255 255 255 / 35%);
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  min-height: 100dvh;
  padding: 72px 16px;
  background:
    radial-gradient(
      circle at 92% 4%,
      var(--circle) 32vmin,
      transparent 32.1vmin
    ),
    radial-gradient(
      circle at 4% 88%,
      var(--circle) 38vmin,
      transparent 38.1vmin
    ),
    var(--wheat);
}
.log-in .language-switch {
  position: absolute;
  top: 16px;
  right: 16px;
}
.log-in h1 {
  margin-top: 16px;
  font-size: 1.75rem;
}
.log-in > p,
.log-in hgroup p {
  margin-top: 4px;
  color: var(--secondary-text);
}

.log-in-card {
  display: grid;
  gap: 16px;
  width: 100%;
  max-width: 420px;
  margin-top: 24px;
  padding: 24px;
  border: 1px solid var(--card-border);
  border-radius: 28px;
  background: var(--page);
  overflow-wrap: anywhere;
  animation: rise 250ms;
}
.log-in-card h2 {
  font-size: 1.375rem;
}

.log-in-field label {
  font-size: 0.875rem;
  font-weight: 700;
}
.log-in-field input {
  width: 100%;
  min-height: 52px;
  margin-top: 6px;
  padding: 0 16px;
  border: 1px solid var(--input-border);
  border-radius: 12px;
  background: var(--wheat);
  font-size: 1rem;
  font-weight: 500;
}
.log-in-field input:focus {
  outline: 2px solid var(--navy);
  outline-offset: -1px;
  background: var(--white);
}
.log-in-field input[aria-invalid='true'] {
  border-color: var(--error-text);
  outline-color: var(--error-text);
  animation: shake 300ms;
}
.log-in-field .code-input {
  font-size: 1.75rem;
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  letter-spacing: 0.4em;
  text-align: center;
}
.log-in-field p {
  margin-top: 4px;
  color: var(--error-text);
  font-size: 0.875rem;
}

.log-in-links {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 16px;
  margin: -8px 0;
  color: var(--dark-gold);
}

@keyframes shake {
  25%,
  75% {
    translate: -6px;
  }
  50% {
    translate: 6px;
  }
}
