import { typedIntervalSchema } from '../../domain/blades/formSchemas';
import { currencySymbolSchema } from '../../domain/settings/settings';
import type { TextSetting } from './TextSettingRow';

export const CURRENCY_SETTING: TextSetting = {
  key: 'currencySymbol',
  icon: 'cash-outline',
  title: 'Currency symbol',
  description: 'Shown beside session costs',
  explanation: 'Only the symbol changes. Costs you have already logged are not converted.',
  suggestions: ['£', '€', '$', '¥', 'CHF'],
  schema: currencySymbolSchema,
  fieldProps: { label: 'Symbol', autoCapitalize: 'none' },
  formatValue: (symbol) => symbol,
};

export const BLADE_INTERVAL_SETTING: TextSetting = {
  key: 'defaultBladeIntervalHours',
  icon: 'snow-outline',
  title: 'Default blade interval',
  description: 'For new blade sets only',
  explanation:
    'The hours between grinds that a new blade set starts with. Your existing sets keep their own interval, which you can edit under Blades in the Log tab.',
  suggestions: ['10', '15', '20', '30'],
  schema: typedIntervalSchema,
  fieldProps: { label: 'Hours', keyboardType: 'decimal-pad' },
  formatValue: (hours) => `${hours} h`,
};
