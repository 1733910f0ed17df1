import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import yauzl from 'yauzl';

/** Returns the bytes of a successful reply to a supertest request. */
export async function downloadBytes(request) {
  return (await request.responseType('blob').expect(200)).body;
}

/** Returns the text of each page. */
export async function readPdfPages(bytes) {
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
    pages.push(
      items
        .map(item => item.str)
        .join(' ')
        .replace(/\s+/g, ' '),
    );
  }
  return pages;
}

/** Returns the bytes of each entry by its path. */
export async function readZipEntries(bytes) {
  const zip = await promisify(yauzl.fromBuffer)(bytes, {});
  const entries = [];
  await new Promise((resolve, reject) =>
    zip
      .on('entry', entry => entries.push(entry))
      .on('end', resolve)
      .on('error', reject),
  );
  const openEntry = promisify(zip.openReadStream.bind(zip));
  return Object.fromEntries(
    await Promise.all(
      entries.map(async entry => [entry.fileName, await buffer(await openEntry(entry))]),
    ),
  );
}
