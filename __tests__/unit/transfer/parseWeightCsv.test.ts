import fc from 'fast-check';
import { KG_PER_LB } from '@/lib/domain/common/weight';
import { ImportError } from '@/lib/domain/transfer/importError';
import { parseWeightCsv } from '@/lib/domain/transfer/parseWeightCsv';

const EXPECTED = {
  weighIns: [{ localDate: '2025-03-14', kg: expect.closeTo(71.2, 1) }],
  rowErrors: [],
};

const parseCells = (date, weight = '71.2', options) =>
  parseWeightCsv(`Date,Weight (kg)\n"${date}","${weight}"`, options);

describe('parseWeightCsv', () => {
  it.each([
    [
      'a date on its own row',
      '\uFEFFTime,Weight,Change,\n" Mar 14, 2025",\n6:40 AM,71.2 kg,0.1 kg,',
    ],
    ['pounds in the heading', 'Date,"Fat mass (lb)","Weight (lb)"\n"2025-03-14 06:40:00",20,157'],
    [
      'openScale headings',
      'bone,comment,dateTime,fat,water,weight\n3,"a, b",2025-03-14 06:40,10,60,71.2',
    ],
    ['a target weight first', 'Date, Target Weight(kg), Weight(kg)\n14/03/2025,66,71.2'],
    ['a title and empty rows', 'Date, weight and notes\n;\nDATE;WEIGHT KG\n\n;\n14.03.2025;71,2\n'],
    ['tabs', 'weight_kg\tdate\r\n71.2\t2025-03-14\r\n'],
    ['pipes and old line endings', 'Day|Date|Kilos\rFri|2025-03-14|71.2'],
    ['a space before a quote', 'Date, "kg"\n"Mar 14, 2025", "71,2"'],
    ['a unit column', 'Date,Weight,Unit\n2025-03-14,157,LBS'],
    ['a repeated header', 'Date,kg\n2025-03-14,71.2\nDate,kg'],
    [
      'days without a weight',
      'Date,kg,Note\n2025-03-12,,\n2025-03-13,--,\n,,rest\n2025-03-14,71.2,',
    ],
  ])('reads a file with %s', (_name, text) => {
    expect(parseWeightCsv(text)).toMatchObject(EXPECTED);
  });

  it.each([
    '2025/3/14',
    '20250314',
    '14-03-25',
    '3/14/2025 6:40 pm',
    '14-Mar-25',
    'Friday, 14th March 2025',
    'MARCH 14, 2025 at 06:40',
    '2025-03-14T23:30:00-08:00',
    '2025-03-14T00:00:00.000Z',
    '45730',
    '1741934400',
  ])('reads the date %s', (date) => {
    expect(parseCells(date)).toMatchObject(EXPECTED);
  });

  it.each([
    '71,2',
    ' 71.20 ',
    '71.2KG',
    '157 lbs',
    '157 pounds',
    '11 st 3 lb',
    '7.12E+01',
    "'71.2",
    '７１．２',
  ])('reads the weight %s', (weight) => {
    expect(parseCells('2025-03-14', weight)).toMatchObject(EXPECTED);
  });

  it.each([
    ['2025-07-14 12:05 AM', '2025-07-13T23:05:00.000Z'],
    ['2025-07-14 12:05 PM', '2025-07-14T11:05:00.000Z'],
    ['2025-07-13T23:30:00Z', '2025-07-13T23:30:00.000Z'],
    ['2025-07-14', '2025-07-14T06:00:00.000Z'],
  ])('puts %s on 14 July in London', (date, measuredAt) => {
    expect(parseCells(date).weighIns).toEqual([{ localDate: '2025-07-14', measuredAt, kg: 71.2 }]);
  });

  it.each([
    ['ambiguous_unit', 'Date,Weight\n2025-03-14,150'],
    ['ambiguous_date_order', 'Date,kg\n01/02/2025,70'],
    ['ambiguous_date_order', 'Date,kg\n13/02/2025,70\n02/14/2025,70'],
    ['missing_header', '2025-03-14,70'],
    ['unclosed_quote', 'Date,kg,Note\n2025-03-14,70,"tired\n2025-03-15,70,'],
    ['empty_file', ' \n'],
  ])('throws %s for %j', (code, text) => {
    expect(() => parseWeightCsv(text)).toThrow(expect.objectContaining({ code }));
  });

  it('applies options.unit without rounding', () => {
    expect(parseWeightCsv('Date,Weight\n2025-03-14,150', { unit: 'lb' }).weighIns[0].kg).toBe(
      150 * KG_PER_LB,
    );
  });

  it("prefers the file's unit to options.unit", () => {
    expect(parseCells('2025-03-14', '71.2', { unit: 'lb' })).toMatchObject(EXPECTED);
  });

  it.each([
    ['dmy', '2025-02-01'],
    ['mdy', '2025-01-02'],
  ])('applies options.dateOrder %s', (dateOrder, expected) => {
    expect(parseCells('01/02/2025', '70', { dateOrder }).weighIns[0].localDate).toBe(expected);
  });

  it('takes the date order from a later row', () => {
    expect(parseWeightCsv('Date,kg\n01/02/2025,70\n01/13/2025,70').weighIns[0].localDate).toBe(
      '2025-01-02',
    );
  });

  it.each([
    ['2025-02-30,70', 'invalid_date'],
    ['14 March,70', 'invalid_date'],
    [',70', 'invalid_date'],
    ['2025-03-13 25:00,70', 'invalid_time'],
    ['2025-03-15,70', 'future_date'],
    ['2025-03-13,about 70', 'invalid_weight'],
    ['2025-03-13,712', 'out_of_range'],
    ['2025-03-13,71,2', 'misaligned'],
  ])('reports the row %s as %s and keeps the others', (row, cause) => {
    const actual = parseWeightCsv(`Title\nDate,kg\n2025-03-14,71.2\n\n${row}`, {
      today: '2025-03-14',
    });

    expect(actual).toMatchObject({ ...EXPECTED, rowErrors: [{ rowNumber: 5, cause }] });
  });

  it('does not give a time the date before an unreadable date row', () => {
    const actual = parseWeightCsv(
      'Time,Weight\n14 Mar 2025,\n7:00,71.2 kg\n13 Mxr 2025,\n7:00,70 kg',
    );

    expect(actual).toMatchObject({ ...EXPECTED, rowErrors: [{ rowNumber: 5 }] });
  });

  it('throws only ImportError for arbitrary rows', () => {
    const unit = fc.constantFrom(...'0123456789,,/-:. "\nTZ', '2025', 'Mar', 'pm', 'st');
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 40 }), (rows) => {
        try {
          parseWeightCsv(`Date,kg\n${rows}`);
        } catch (error) {
          expect(error).toBeInstanceOf(ImportError);
        }
      }),
      { numRuns: 1000 },
    );
  });
});
