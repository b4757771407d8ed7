.legal {
  max-width: 680px;
  margin: 0 auto;
  padding: 8px 16px 48px;
  hyphens: auto;
}

.legal h1 {
  font-size: 1.375rem;
}

.legal h2 {
  margin: 24px 0 0;
  font-size: 1.0625rem;
}

.legal p,
.legal ul {
  margin: 8px 0;
}

.legal ul {
  padding-left: 20px;
}
