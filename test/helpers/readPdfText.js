import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** The text of every page of a PDF, with single spaces between words. */
export async function readPdfText(content) {
  const pdf = await getDocument({ data: new Uint8Array(content) }).promise;
  const texts = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const { items } = await page.getTextContent();
    texts.push(...items.map(item => item.str));
  }
  await pdf.destroy();
  return texts.join(' ').replace(/\s+/g, ' ');
}
