@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 500;
  font-display: swap;
  src: url('/assets/fonts/PlusJakartaSans-Medium.ttf');
}

@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 700;
  font-display: swap;
  src: url('/assets/fonts/PlusJakartaSans-Bold.ttf');
}

:root {
  --navy: #1a1a2e;
  --gold: #d4b06a;
  --dark-gold: #7a6020;
  --page: #faf3e1;
  --sand: #f7ebca;
  --wheat: #f5e7c6;
  --white: #ffffff;
  --charcoal: #2e2e2e;
  --card-border: rgb(245 158 11 / 30%);
  --input-border: #7a756e;
  --secondary-text: #5f5d5b;
  --green: #1a7f5a;
  --success-text: #065f46;
  --success-surface: #d1fae5;
  --warning-text: #92400e;
  --warning-surface: #fef3c7;
  --info-text: #1e40af;
  --info-surface: #dbeafe;
  --error-text: #991b1b;
  --error-surface: #fee2e2;
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--page);
  color: var(--navy);
  font:
    500 0.9375rem/1.5 'Plus Jakarta Sans',
    sans-serif;
  overflow-wrap: break-word;
}

h1,
h2,
h3 {
  line-height: 1.25;
}

a {
  color: var(--dark-gold);
}

:focus-visible {
  outline: 3px solid var(--info-text);
  outline-offset: 2px;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  width: 100%;
  min-height: 52px;
  padding: 8px 24px;
  border: 0;
  border-radius: 26px;
  background: var(--navy);
  color: var(--white);
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.notice {
  max-width: 420px;
  margin: 0 auto;
  padding: 12vh 24px 24px;
  text-align: center;
}

.notice img {
  border-radius: 18px;
}

.notice h1 {
  font-size: 1.375rem;
}

.code {
  margin: 0;
  padding: 12px;
  border-radius: 12px;
  background: var(--wheat);
  font-size: 1.75rem;
  font-weight: 700;
  letter-spacing: 0.2em;
}
