import { ALL_COLUMNS } from './columns';
import { layOutPdf } from './pdf-layout';
import { PRESETS } from './presets';
import { formatSheetFileName } from './sheet-labels';
import { renderSheetPdf } from './sheet-pdf';
import { buildSale } from '../../../test/fixtures';
import { buildTestSheet } from '../../../test/sheet-fixtures';

function buildEvents(ticket) {
  return Array.from({ length: 81 }, () => ({ tickets: [ticket, ticket] }));
}

it('is landscape only when the sheet is wide', () => {
  expect(renderSheetPdf(buildTestSheet(PRESETS.default)).isLandscape).toBe(true);
  expect(renderSheetPdf(buildTestSheet(PRESETS.availableWithPrice)).isLandscape).toBe(false);
});

it('repeats the header and the totals on every page', () => {
  const sheet = buildTestSheet(PRESETS.default, { events: buildEvents({ faceValueCents: 1000 }) });

  const pages = renderSheetPdf(sheet).html.split('<section>').slice(1);

  expect(pages.length).toBeGreaterThan(1);
  for (const page of pages) expect(page).toMatch(/>Face value<.*>\$1,620\.00</s);
});

it('puts every row on exactly one page', () => {
  const { pages } = layOutPdf(buildTestSheet(PRESETS.default, { events: buildEvents({}) }));

  expect(pages.flat()).toHaveLength(162);
});

it('fits fewer rows on a page when notes wrap', () => {
  const countFirstPageRows = (buyerNote) =>
    layOutPdf(buildTestSheet({ columns: ALL_COLUMNS }, { events: buildEvents({ buyerNote }) }))
      .pages[0].length;

  expect(countFirstPageRows('One\nTwo\nThree')).toBeLessThan(countFirstPageRows('One Two Three'));
});

describe('a sheet with every column', () => {
  const ticket = buildSale(25_000, {
    faceValueCents: 8000,
    platform: 'Ticketmaster',
    recipientName: 'Neighbor',
    buyerNote: 'Transferred by phone on the morning of the game',
  });

  it('has a font of at least 7 pt', () => {
    const sheet = buildTestSheet({ columns: ALL_COLUMNS }, { events: buildEvents(ticket) });

    expect(layOutPdf(sheet).fontSizePt).toBeGreaterThanOrEqual(7);
  });

  it('names a game on each page that has its tickets', () => {
    const events = [{ isPostponed: true, tickets: Array(20).fill(ticket) }];
    const sheet = buildTestSheet({ columns: ALL_COLUMNS }, { events });

    const pages = renderSheetPdf(sheet).html.split('<section>').slice(1);

    const heading = expect.stringMatching(
      /Nuggets<.b> · 7:30 PM · Home · TD Garden <mark>Postponed/,
    );
    expect(pages).toEqual([heading, heading]);
  });
});

it('escapes the holder’s text', () => {
  const sheet = buildTestSheet(
    { columns: ALL_COLUMNS },
    {
      season: { section: '<em>' },
      events: [{ opponent: '<em>', tickets: [{ buyerNote: 'Zoë <em>' }] }],
    },
  );

  const { html } = renderSheetPdf(sheet);

  expect(html).not.toContain('<em>');
  expect(html).toContain('Zoë &#60;em&#62;');
});

it.each([
  ['Boston Celtics', 'boston-celtics-2026-27.pdf'],
  ['San José State Spartans', 'san-jose-state-spartans-2026-27.pdf'],
  ['Texas A&M Aggies', 'texas-am-aggies-2026-27.pdf'],
  ['Miami (OH) RedHawks', 'miami-oh-redhawks-2026-27.pdf'],
])('names the file of %s %s', (name, expected) => {
  expect(formatSheetFileName(buildTestSheet(PRESETS.default, { team: { name } }), 'pdf')).toBe(
    expected,
  );
});
