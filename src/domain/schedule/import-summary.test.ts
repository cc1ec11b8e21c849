import { formatImportSummary } from './import-summary';

describe('formatImportSummary', () => {
  it('lists the counts above zero', () => {
    const summary = { addedCount: 1, cancelledCount: 0, timeChangedCount: 2 };

    expect(formatImportSummary(summary)).toBe('2 times changed, 1 game added');
  });

  it('says so when nothing changed', () => {
    expect(formatImportSummary({ addedCount: 0 })).toBe('Schedule is up to date');
  });
});
