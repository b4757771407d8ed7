#pages {
  max-width: 860px;
  margin: 0 auto;
  padding: 12px 12px 40px;
}

/* The app shows the title itself; screen readers still get it. */
#pages h1 {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

#pages > p {
  margin-top: 20vh;
  color: var(--secondary-text);
  text-align: center;
}

.page {
  position: relative;
  margin-bottom: 12px;
  overflow: hidden;
  border: 1px solid var(--card-border);
  border-radius: 12px;
  background: var(--white);
}

.page canvas {
  display: block;
  width: 100%;
}

/* pdf.js positions each span and sets the custom properties used here. */
.textLayer {
  position: absolute;
  inset: 0;
  line-height: 1;
  text-size-adjust: none;
}

.textLayer > * {
  position: absolute;
  color: transparent;
  font-size: calc(
    var(--font-height) * var(--total-scale-factor) * var(--min-font-size)
  );
  white-space: pre;
  transform: scaleX(var(--scale-x, 1)) scale(calc(1 / var(--min-font-size)));
  transform-origin: 0 0;
}

/* pdf.js measures text on this canvas. */
.hiddenCanvasElement {
  display: none;
}
