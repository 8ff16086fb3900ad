import { writePdf } from '../../src/formats/pdf';
import { buildJpegBase64 } from '../jpeg';

const jpegBase64 = buildJpegBase64({ width: 1984, height: 2806 });
const pdfText = atob(writePdf([jpegBase64], { width: 595.28, height: 841.89 }));

test('the PDF has one page of the given size', () => {
  expect(pdfText.match(/\/MediaBox .*/g)).toEqual(['/MediaBox [0 0 595.28 841.89]']);
});

test('the image fills the page', () => {
  expect(pdfText).toContain('595.28 0 0 841.89 0.00 0.00 cm');
});

test('the JPEG is embedded byte for byte', () => {
  expect(pdfText).toContain(`stream\n${atob(jpegBase64)}\nendstream`);
});
