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

test('a JPEG of many chunks keeps every byte value', () => {
  const padding = Buffer.from(Array.from({ length: 50_000 }, (_, index) => index % 256));
  const jpeg = Buffer.concat([Buffer.from(jpegBase64, 'base64'), padding]);

  const pdfBase64 = writePdf([jpeg.toString('base64')], { width: 595.28, height: 841.89 });

  expect(Buffer.from(pdfBase64, 'base64').includes(jpeg)).toBe(true);
});
