:root {
  --divider: 1px solid rgb(26 26 46 / 12%);
}

html {
  -webkit-text-size-adjust: 100%;
  /* Keeps a focused control clear of the action bar. */
  scroll-padding-bottom: 88px;
}

body {
  max-width: 640px;
  margin: 0 auto;
  padding: 0 16px;
}

h1,
h2,
p,
ul,
dl,
dd {
  margin: 0;
  padding: 0;
}

h1 {
  font-size: 1.375rem;
}

h2 {
  font-size: 1.0625rem;
}

ul {
  list-style: none;
}

a,
button,
summary {
  -webkit-tap-highlight-color: transparent;
  cursor: pointer;
}

a:active,
button:enabled:active {
  opacity: 0.8;
}

@media (prefers-reduced-motion: no-preference) {
  a,
  button {
    transition: transform 110ms;
  }
  a:active,
  button:enabled:active {
    transform: scale(0.95);
  }
}

button:disabled {
  opacity: 0.4;
  cursor: default;
}

footer {
  padding: 20px 0 24px;
  text-align: center;
}

/* Layout and text */

.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.spread {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 4px 12px;
}

.spread > div {
  min-width: 0;
}

li.spread {
  align-items: baseline;
}

.secondary,
.caption {
  color: var(--secondary-text);
}

.caption {
  font-size: 0.75rem;
}

.centered {
  text-align: center;
}

.multiline {
  white-space: pre-line;
}

.amount {
  white-space: nowrap;
}

.overline,
.section h2 {
  color: var(--dark-gold);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

/* Navigation */

.toolbar {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 4px;
  padding: 12px 0;
}

.pill {
  position: relative;
  display: inline-flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  padding: 0 14px;
  border: 1px solid var(--card-border);
  border-radius: 22px;
  background: var(--white);
  color: var(--navy);
  font-size: 0.875rem;
  font-weight: 700;
  text-decoration: none;
}

.toolbar .pill {
  padding: 0 13px 0 10px;
}

.pill[aria-current='true'] {
  border-color: var(--navy);
  background: var(--navy);
  color: var(--gold);
}

.badge {
  position: absolute;
  top: -6px;
  right: -4px;
  min-width: 22px;
  padding: 2px 6px;
  border-radius: 11px;
  background: var(--navy);
  color: var(--gold);
  font-size: 0.75rem;
  text-align: center;
}

.categories {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(5.75rem, 1fr));
  gap: 6px;
}

.categories .pill {
  justify-content: center;
  padding: 0;
  font-size: 0.8125rem;
}

/* Cards */

.hero {
  padding: 20px 16px 16px;
  border: 1px solid rgb(212 176 106 / 40%);
  border-radius: 22px;
  background:
    radial-gradient(
      circle at 96% 4%,
      rgb(212 176 106 / 14%) 84px,
      transparent 85px
    ),
    linear-gradient(135deg, var(--charcoal), #000000) var(--charcoal);
  color: var(--white);
}

.hero span {
  display: block;
  color: var(--gold);
}

.tag {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  margin-top: 14px;
  padding: 4px 12px;
  border: 1px solid var(--gold);
  border-radius: 16px;
  color: var(--gold);
  font-size: 0.75rem;
  font-weight: 700;
}

.card {
  padding: 12px 16px;
  border: 1px solid var(--card-border);
  border-radius: 16px;
  background: var(--white);
  color: inherit;
  text-decoration: none;
}

.section {
  display: flex;
  flex-direction: column;
  gap: 12px;
  overflow: hidden;
  padding: 0 16px 16px;
  border: 1px solid var(--card-border);
  border-radius: 18px;
  background: var(--sand);
}

.section h2 {
  display: flex;
  align-items: center;
  gap: 8px;
  margin: 0 -16px 4px;
  padding: 10px 16px;
  background: var(--charcoal);
  color: var(--gold);
}

.banner {
  display: flex;
  gap: 10px;
  padding: 10px 12px;
  border-left: 4px solid;
  border-radius: 12px;
  font-size: 0.875rem;
}

.state {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
  padding: 12px 8px;
  text-align: center;
}

.state .button {
  width: auto;
  margin-top: 8px;
}

.state-icon {
  padding: 18px;
  border-radius: 50%;
  background: var(--wheat);
  color: var(--dark-gold);
}

.state-icon .icon {
  display: block;
  width: 36px;
  height: 36px;
}

.success {
  background: var(--success-surface);
  color: var(--success-text);
}

.warning {
  background: var(--warning-surface);
  color: var(--warning-text);
}

/* Products */

.products {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(8.5rem, 1fr));
  gap: 12px;
}

.product {
  display: flex;
  flex-direction: column;
  gap: 2px;
  height: 100%;
  padding: 6px 6px 12px;
  border-radius: 18px;
}

.product h2 {
  margin-top: 8px;
  font-size: 0.875rem;
  hyphens: auto;
  hyphenate-limit-chars: 14;
}

.product h2,
.product p {
  padding: 0 6px;
}

.product .price {
  margin-top: auto;
  padding-top: 4px;
}

.artwork {
  display: block;
  width: 100%;
  height: auto;
  aspect-ratio: 6 / 5;
  border-radius: 12px;
  background: var(--wheat);
  object-fit: cover;
}

.artwork.large {
  aspect-ratio: 4 / 3;
  border-radius: 22px;
}

.price {
  font-size: 1.0625rem;
  font-weight: 700;
}

.price.large {
  font-size: 1.75rem;
}

.features li {
  display: flex;
  gap: 8px;
  padding: 3px 0;
  font-size: 0.875rem;
}

.features .icon {
  color: var(--green);
}

/* Cart and checkout */

.action-bar {
  position: sticky;
  bottom: 0;
  display: flex;
  gap: 8px;
  margin: 0 -16px;
  padding: 12px 16px;
  background: var(--page);
}

.button.outlined {
  border: 1.5px solid var(--navy);
  background: none;
  color: var(--navy);
}

.cart-line {
  display: grid;
  grid-template-columns: minmax(56px, 26%) minmax(0, 1fr);
  align-items: center;
  gap: 0 12px;
  padding: 2px 12px 10px 10px;
}

.cart-line .artwork {
  grid-row: span 2;
  margin-top: 8px;
  aspect-ratio: 1;
}

.cart-line .spread {
  flex-wrap: wrap;
  gap: 4px;
}

.cart-line a,
.voucher a {
  display: flex;
  align-items: center;
  min-height: 44px;
  font-size: 0.875rem;
  font-weight: 700;
}

.cart-line a {
  color: inherit;
  text-decoration: none;
}

.stepper {
  display: flex;
  align-items: center;
  border-radius: 22px;
  background: var(--page);
}

.stepper button {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: none;
  color: inherit;
}

.voucher {
  padding: 6px 12px;
  border: 1.5px dashed var(--dark-gold);
  border-radius: 12px;
  background: var(--white);
}

.voucher.applied {
  border-color: var(--green);
}

.voucher.applied strong,
.discount {
  color: var(--success-text);
}

.totals {
  display: grid;
  gap: 6px;
  font-size: 0.875rem;
}

.totals div {
  display: flex;
  justify-content: space-between;
  gap: 12px;
}

.totals dt {
  color: var(--secondary-text);
}

.totals dd {
  font-weight: 700;
  white-space: nowrap;
}

.section .totals,
.total {
  padding-top: 10px;
  border-top: var(--divider);
}

.total {
  margin-top: 4px;
  font-size: 1.0625rem;
}

.total dt {
  color: inherit;
  font-weight: 700;
}

.field label {
  display: block;
  margin-bottom: 4px;
  font-size: 0.875rem;
  font-weight: 700;
}

.field input,
select {
  min-height: 52px;
  padding: 0 12px;
  border: 1px solid var(--input-border);
  border-radius: 12px;
  background: var(--white);
  color: inherit;
  font: inherit;
  /* iOS zooms into a field with smaller text. */
  font-size: 1rem;
}

.field input {
  width: 100%;
}

select {
  padding: 0 36px 0 18px;
  border-radius: 26px;
  background: url('/assets/chevronDown.svg') right 12px center / 20px no-repeat
    var(--white);
  font-weight: 700;
  appearance: none;
}

.field [aria-invalid] {
  border: 2px solid var(--error-text);
}

.field-error {
  margin-top: 4px;
  color: var(--error-text);
  font-size: 0.75rem;
}

.field-pair {
  display: grid;
  grid-template-columns: minmax(0, 2fr) minmax(0, 3fr);
  gap: 12px;
}

details.card {
  padding-block: 0;
}

summary {
  padding: 13px 0;
  font-size: 0.875rem;
  font-weight: 700;
}

details p {
  padding-bottom: 12px;
}
