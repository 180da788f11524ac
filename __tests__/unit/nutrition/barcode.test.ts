import { normalizeBarcode } from '@/lib/domain/nutrition/barcode';

describe('normalizeBarcode', () => {
  it.each([
    ['UPC-A', '042563008123', '0042563008123'],
    ['EAN-13', '0042563008123', '0042563008123'],
    ['GTIN-14', '00042563008123', '0042563008123'],
    ['digits as printed', ' 0 42563-00812 3 ', '0042563008123'],
    ['EAN-8', '96385074', '0000096385074'],
    ['UPC-E in mode 1', '04252614', '0042100005264'],
    ['UPC-E in mode 3', '01234531', '0012300000451'],
    ['UPC-E in mode 4', '01234543', '0012340000053'],
    ['UPC-E in mode 6', '01234565', '0012345000065'],
  ])('converts %s to 13 digits', (_format, text, expected) => {
    expect(normalizeBarcode(text)).toEqual({ barcode: expected });
  });

  it('does not expand 8 digits that the camera read as EAN-8', () => {
    expect(normalizeBarcode('01234565', false)).toEqual({ barcode: '0000001234565' });
  });

  it('reports a wrong check digit', () => {
    expect(normalizeBarcode('042563008124')).toEqual({ error: 'checkDigit' });
  });

  it.each(['', '12345', '04256300812x', '10042563008123'])('reports the format of "%s"', (text) => {
    expect(normalizeBarcode(text)).toEqual({ error: 'format' });
  });
});
