import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { buffer as readStream } from 'node:stream/consumers';

/** Loads one of the server's packages, such as sharp or pdfkit. */
export const requireServerPackage = createRequire(path.resolve('server/package.json'));

export function createPhoto(name = 'kitchen-cabinets') {
  return {
    name: `${name}.jpg`,
    mimeType: 'image/jpeg',
    buffer: readFileSync(`server/dev/photos/${name}.jpg`),
  };
}

export async function createPdf(name = 'plan.pdf', { pageCount = 1, ...options } = {}) {
  const PdfDocument = requireServerPackage('pdfkit');
  const document = new PdfDocument({ autoFirstPage: false, ...options });
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++)
    document.addPage().text(`${name}, sheet ${pageNumber}`);
  document.end();
  return { name, mimeType: 'application/pdf', buffer: await readStream(document) };
}
