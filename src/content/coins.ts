import type { Coin } from '@/types/content';

// Diameters are the mints' nominal values. Coins that are not round (Canada's $1, the UK's 20p,
// 50p and £1, Australia's 50c, the 20 euro cent) are omitted because a circle does not fit them.

const COINS_BY_REGION: Partial<Record<string, readonly Coin[]>> = {
  US: [
    { name: 'Quarter', diameterMm: 24.26 },
    { name: 'Dime', diameterMm: 17.91 },
    { name: 'Nickel', diameterMm: 21.21 },
    { name: 'Penny', diameterMm: 19.05 },
  ],
  CA: [
    { name: 'Toonie', diameterMm: 28 },
    { name: 'Quarter', diameterMm: 23.88 },
    { name: 'Dime', diameterMm: 18.03 },
    { name: 'Nickel', diameterMm: 21.2 },
  ],
  GB: [
    { name: '£2', diameterMm: 28.4 },
    { name: '10p', diameterMm: 24.5 },
    { name: '5p', diameterMm: 18 },
    { name: '2p', diameterMm: 25.9 },
    { name: '1p', diameterMm: 20.3 },
  ],
  AU: [
    { name: '$2', diameterMm: 20.5 },
    { name: '$1', diameterMm: 25 },
    { name: '20c', diameterMm: 28.65 },
    { name: '10c', diameterMm: 23.6 },
    { name: '5c', diameterMm: 19.41 },
  ],
};

const EURO_COINS: readonly Coin[] = [
  { name: '€2', diameterMm: 25.75 },
  { name: '€1', diameterMm: 23.25 },
  { name: '50 cent', diameterMm: 24.25 },
  { name: '10 cent', diameterMm: 19.75 },
  { name: '5 cent', diameterMm: 21.25 },
];

const EURO_REGION_CODES = [
  // The euro area
  'AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK',
  // Finnish and French territories that have their own region code
  'AX BL GF GP MF MQ PM RE YT',
  // Other states whose currency is the euro
  'AD MC ME SM VA XK',
].flatMap((regionCodes) => regionCodes.split(' '));

export function getRegionCoins(regionCode: string): readonly Coin[] {
  return EURO_REGION_CODES.includes(regionCode) ? EURO_COINS : (COINS_BY_REGION[regionCode] ?? []);
}
