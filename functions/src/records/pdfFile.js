import { createSharedFile } from './sharedFile.js';

/** `document` is `{ kind, patient, fontSize, content }`, from a builder in ./pdf. */
export const createPdfFile = async (context, document, format) => {
  // Imported lazily to keep pdfmake and the fonts out of every other action's cold start.
  const { renderPdf } = await import('./pdf/renderPdf.js');
  return createSharedFile(context, {
    name: format.t(`document.${document.kind}.fileName`),
    extension: 'pdf',
    bytes: await renderPdf(document, format),
  });
};
