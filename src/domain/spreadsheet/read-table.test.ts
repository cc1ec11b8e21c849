import { readTable, readTableFile } from './read-table';

function buildFile(bytes, overrides = {}) {
  return {
    name: 'ledger.csv',
    byteCount: bytes.length,
    readBytes: jest.fn(async () => bytes),
    ...overrides,
  };
}

describe('readTable', () => {
  it.each([
    ['commas', 'Date,Price\n11/14/26,"310,50"'],
    ['semicolons', 'Date;Price\n11/14/26;310,50'],
    ['tabs', 'Date\tPrice\n11/14/26\t310,50'],
    ['a title', 'Penguins, 2026, sales\n\nDate;Price\n11/14/26;310,50'],
    ['export details', 'Date;2027-01-01\nDate;Price\n11/14/26;310,50'],
    ['a sep line', 'sep=;\nDate;Price\n11/14/26;310,50'],
    ['empty rows', 'Date;Price\n\n;\n  \n11/14/26;310,50\n;\n'],
    ['a byte-order mark', '\uFEFFDate;Price\n11/14/26;310,50'],
    ['mixed line ends', 'Date;Price\r\n\r11/14/26;310,50\n'],
    ['padded cells', 'Date ; Price\n 11/14/26 ; 310,50 '],
    ['a trailing delimiter', 'Date;Price\n11/14/26;310,50;'],
  ])('reads a table with %s', (_, text) => {
    expect(readTable(text).value).toMatchObject({
      headers: ['Date', 'Price'],
      rows: [{ cells: ['11/14/26', '310,50'] }],
    });
  });

  it('numbers rows as a spreadsheet program does', () => {
    const { rows } = readTable('Title\n\nDate,Notes\n11/14/26,"a\nb"\n\n11/21/26,c').value;
    expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([4, 6]);
  });

  it('keeps every row as data when there is no header', () => {
    expect(readTable('11/14/26\tSold\t120\n11/21/26\tPaid\t90').value.rows).toHaveLength(2);
  });

  it('names the row of an unclosed quotation mark', () => {
    expect(readTable('Date,Notes\n11/14/26,"big game\n11/21/26,x').message).toMatch(/^Row 2 has/);
  });

  it.each(['', ' \n', 'Date,Price\n'])('refuses %j, which has no rows', (text) => {
    expect(readTable(text).message).toMatch(/no rows/);
  });

  it('accepts 10,000 rows', () => {
    expect(readTable(`Game,Price\n${'1,2\n'.repeat(10_000)}`).isValid).toBe(true);
  });

  it('refuses 10,001 rows', () => {
    expect(readTable(`Game,Price\n${'1,2\n'.repeat(10_001)}`).message).toMatch(/10,000 rows/);
  });

  it('refuses more than 200 columns', () => {
    expect(readTable(`Game${',x'.repeat(200)}\n1`).message).toMatch(/200 columns/);
  });

  it('refuses pasted text over 2 MB', () => {
    expect(readTable('x'.repeat(2 * 1024 * 1024 + 1)).message).toMatch(/2 MB/);
  });
});

describe('readTableFile', () => {
  it('decodes UTF-8', async () => {
    const result = await readTableFile(buildFile(Buffer.from('\uFEFFDate,Buyer\n11/14/26,Zoë')));
    expect(result.value.rows[0].cells).toEqual(['11/14/26', 'Zoë']);
  });

  it.each(['latin1', 'utf16le'])('says how to save a %s file as CSV UTF-8', async (encoding) => {
    const file = buildFile(Buffer.from('Date,Buyer\n11/14/26,Zoë', encoding));
    expect((await readTableFile(file)).message).toMatch(/isn’t UTF-8.*CSV UTF-8/);
  });

  it('says how to save a workbook as CSV UTF-8', async () => {
    const file = buildFile(Buffer.from('PK'), { name: 'Ledger.XLSX' });
    expect((await readTableFile(file)).message).toMatch(/workbook.*CSV UTF-8/);
  });

  it('refuses a file over 2 MB without reading it', async () => {
    const file = buildFile(Buffer.from(''), { byteCount: 2 * 1024 * 1024 + 1 });
    expect((await readTableFile(file)).message).toMatch(/2 MB/);
    expect(file.readBytes).not.toHaveBeenCalled();
  });
});
