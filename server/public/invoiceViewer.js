// Three times A4's 72 dpi stays sharp when the customer zooms in.
const CANVAS_SCALE = 3;

const container = document.getElementById('pages');

async function appendPage(pdfjs, page) {
  const viewport = page.getViewport({ scale: CANVAS_SCALE });
  const pageElement = document.createElement('div');
  const canvas = document.createElement('canvas');
  const textLayer = document.createElement('div');
  pageElement.className = 'page';
  textLayer.className = 'textLayer';
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  await page.render({ canvas, viewport }).promise;
  pageElement.append(canvas, textLayer);
  container.append(pageElement);

  // The invisible text layer serves screen readers, selection and search.
  const textViewport = page.getViewport({ scale: 1 });
  new ResizeObserver(() =>
    pageElement.style.setProperty(
      '--total-scale-factor',
      pageElement.clientWidth / textViewport.width,
    ),
  ).observe(pageElement);
  await new pdfjs.TextLayer({
    container: textLayer,
    textContentSource: page.streamTextContent(),
    viewport: textViewport,
  }).render();
}

async function showInvoice() {
  const pdfjs = await import('/assets/pdfjs/pdf.min.mjs');
  pdfjs.GlobalWorkerOptions.workerSrc = '/assets/pdfjs/pdf.worker.min.mjs';
  // This page's signed link is valid for its PDF too.
  const url = container.dataset.pdfPath + window.location.search;
  const pdf = await pdfjs.getDocument({ url, isEvalSupported: false }).promise;
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    await appendPage(pdfjs, await pdf.getPage(pageNumber));
    document.getElementById('loading').hidden = true;
  }
}

showInvoice().catch(error => {
  console.error(error);
  document.getElementById('loading').hidden = true;
  document.getElementById('failure').hidden = false;
});
