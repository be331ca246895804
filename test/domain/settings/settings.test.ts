import { currencySymbolSchema, DEFAULT_SETTINGS, settingsSchema } from '../../../src/domain/settings/settings';

test('starts with pounds, a 15-hour interval and the system appearance', () => {
  expect(DEFAULT_SETTINGS).toMatchObject({
    currencySymbol: '£',
    defaultBladeIntervalHours: '15',
    appearance: 'system',
  });
});

test.each(['€', 'CHF', 'kr.', 'R$', 'zł'])('accepts the currency symbol %s', (symbol) => {
  expect(currencySymbolSchema.parse(` ${symbol} `)).toBe(symbol);
});

test.each([
  { currencySymbol: '' },
  { currencySymbol: '£5' },
  { currencySymbol: '.' },
  { currencySymbol: ',' },
  { currencySymbol: '-' },
  { currencySymbol: 'pounds' },
  { defaultBladeIntervalHours: '0' },
  { defaultBladeIntervalHours: 'NaN' },
  { defaultBladeIntervalHours: '1e3' },
  { defaultBladeIntervalHours: 15 },
  { appearance: 'sepia' },
  { metronomeTempoBpm: 300 },
  { metronomePresetName: '' },
  { sessionTypeOrder: 'random' },
])('refuses the stored setting %j', (settings) => {
  expect(settingsSchema.safeParse(settings).success).toBe(false);
});
