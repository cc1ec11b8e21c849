import { findDerivableColumn, PRIVATE_COLUMNS, toggleColumn } from './columns';
import { findPresetName, PRESETS } from './presets';

describe('toggleColumn', () => {
  it('inserts a column in display order', () => {
    expect(toggleColumn(['date', 'opponent'], 'time')).toEqual(['date', 'time', 'opponent']);
  });

  it('keeps a required column', () => {
    expect(toggleColumn(['date', 'opponent'], 'date')).toEqual(['date', 'opponent']);
  });
});

describe('findDerivableColumn', () => {
  it('returns the only hidden term of the profit', () => {
    expect(findDerivableColumn(['soldPrice', 'fees', 'profit'])).toBe('faceValue');
  });

  it('returns nothing when two terms are hidden', () => {
    expect(findDerivableColumn(['soldPrice', 'fees'])).toBeUndefined();
  });
});

describe('presets', () => {
  it('include no private column', () => {
    const columns = Object.values(PRESETS).flatMap((preset) => preset.columns);

    expect(columns.filter((column) => PRIVATE_COLUMNS.includes(column))).toEqual([]);
  });

  it('are matched by both the columns and the row filter', () => {
    expect(findPresetName({ ...PRESETS.availableWithPrice })).toBe('availableWithPrice');
    expect(findPresetName({ ...PRESETS.availableWithPrice, rowFilter: 'all' })).toBeUndefined();
  });
});
