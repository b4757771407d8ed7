body {
  max-width: 1040px;
  margin: 0 auto;
  padding: 16px;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(320px, 1fr));
  gap: 0 16px;
  align-items: start;
}
section {
  margin-bottom: 16px;
  padding: 0 16px 16px;
  border: 1px solid var(--card-border);
  border-radius: 18px;
  background: var(--white);
}
form {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 16px;
  align-items: center;
}
input,
select,
button {
  padding: 6px 10px;
  font: inherit;
}
output {
  color: var(--error-text);
}
