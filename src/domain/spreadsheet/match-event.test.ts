import { buildHockeySeason, buildMatchup, previewText } from '../../../test/spreadsheet-fixtures';

function previewRow(text, options) {
  return previewText(text, options).rows[0];
}

describe('matching by date', () => {
  it.each([
    ['11/14/26', 'vs. Flyers'],
    ['11/14/26', 'PHI'],
    ['11/14/26', 'Philly'],
    ['11/14/26', 'Philadelphia Flyers at Pittsburgh Penguins'],
    ['11/14/26', 'Flyers (Bobblehead night)'],
    ['11/21/26', 'NY Rangers'],
    ['11/21/26', 'New York'],
    ['2026-09-29', 'Caps'],
    ['2026-09-29', 'WAS'],
    ['2026-11-02', 'TBL'],
    ['2026-11-02', 'Bolts'],
    ['2027-02-11', 'Isles'],
  ])('accepts the game on %s against %s', (date, opponent) => {
    expect(previewRow(`Date,Opponent,Price\n${date},${opponent},100`).warnings).toEqual([]);
  });

  it.each(['Flyers', 'New York Islanders', 'Penguins', 'Hamlet'])(
    'flags %s on the date of a Rangers game',
    (opponent) => {
      expect(previewRow(`Date,Opponent,Price\n11/21/26,${opponent},100`)).toMatchObject({
        isIncluded: false,
        warnings: [`The row says “${opponent}”, but this game is against New York Rangers.`],
      });
    },
  );

  it('flags a parking pass', () => {
    const row = previewRow('Date,Event,Price\n11/14/26,PARKING: Flyers at Penguins,30');
    expect(row.warnings).toEqual([expect.stringMatching(/parking\.$/)]);
  });

  it('flags an away game that only the date points to', () => {
    expect(previewRow('Date,Price\n2026-11-10,100').warnings).toEqual([
      'This is an away game outside your package.',
    ]);
  });

  it('offers the games against the opponent when the date has none', () => {
    expect(previewRow('Date,Opponent,Price\n11/22/26,Rangers,100')).toMatchObject({
      reason: 'There’s no game on Nov 22, 2026.',
      candidates: [{ opponent: 'New York Rangers' }],
    });
  });

  it('reads an ambiguous date in the order that another date proves', () => {
    const row = previewRow('Date,Price\n02/11/2026,100\n14/11/2026,100');
    expect(row.event.opponent).toBe('Tampa Bay Lightning');
  });

  it('asks for the date order when no date proves it', () => {
    expect(previewText('Date,Price\n11/2/26,100')).toMatchObject({
      ambiguousDateText: '11/2/26',
      rows: [{ kind: 'unmatched' }],
    });
  });
});

describe('matching a doubleheader', () => {
  const seasonData = buildHockeySeason({
    events: [
      buildMatchup('2026-11-14T13:05', 'Flyers'),
      buildMatchup('2026-11-14T19:05', 'Flyers'),
    ],
  });
  const [, secondEvent] = seasonData.events;

  it.each([
    'Date,Time,Price\n11/14/26,7:00 PM,100',
    'Date,Price\n11/14/26 19:05,100',
    'Date,Opponent,Price\n11/14/26,Flyers (Game 2),100',
  ])('finds the second game from %j', (text) => {
    expect(previewRow(text, { seasonData }).event).toBe(secondEvent);
  });

  it.each(['', '4:05 PM'])('does not guess from the time %j', (time) => {
    const row = previewRow(`Date,Time,Price\n11/14/26,${time},100`, { seasonData });
    expect(row.reason).toMatch(/2 games on Nov 14, 2026.*no time/);
  });

  it('uses the game that the holder chose', () => {
    const options = { seasonData, eventIdsByRowNumber: { 2: secondEvent.id } };
    expect(previewRow('Date,Price\n11/14/26,100', options).event).toBe(secondEvent);
  });

  it('tells apart two opponents on one date', () => {
    const events = [
      buildMatchup('2026-11-14T13:05', 'Flyers'),
      buildMatchup('2026-11-14T19:05', 'Rangers'),
    ];
    const options = { seasonData: buildHockeySeason({ events }) };
    expect(previewRow('Date,Opp,Price\n11/14/26,NYR,100', options).event.opponent).toMatch(
      /Rangers/,
    );
  });
});

describe('matching without a date', () => {
  it('counts regular-season home games', () => {
    expect(previewRow('Game,Price\n3,100').event.opponent).toBe('New York Rangers');
  });

  it('counts preseason games on request', () => {
    const row = previewRow('Game,Price\n1,100', { isPreseasonCounted: true });
    expect(row.event.gameType).toBe('pre');
  });

  it('reads P1 as the first preseason game', () => {
    expect(previewRow('Game #,Price\nP1,100').event.gameType).toBe('pre');
  });

  it('names the number of home games when the number is too high', () => {
    expect(previewRow('Game,Price\n5,100').reason).toBe('Game “5”: This season has 4 home games.');
  });

  it('finds the only home game against an opponent', () => {
    expect(previewRow('Opponent,Price\nFlyers,100').event.isHome).toBe(true);
  });

  it('does not guess between two games that fit the opponent', () => {
    expect(previewRow('Opponent,Price\nNew York,100').candidates).toHaveLength(2);
  });
});
