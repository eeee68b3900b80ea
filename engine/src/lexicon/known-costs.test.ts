import { expect, test } from 'vitest';
import { knownCost } from './known-costs.ts';

test.each([
  ['Apple iPhone 16 Pro Max 256GB, sealed', 'iPhone 16 Pro Max'],
  ['For sale: IPHONE16 pro', 'iPhone 16 Pro'],
  ['Apple iPad Pro 13 M4', 'iPad Pro'],
  ['Samsung Galaxy S25+ 5G', 'Galaxy S25 Plus'],
  ['Dyson Airwrap™ Complete Long', 'Dyson Airwrap'],
  ['Drohne DJI Mini 4 Pro Fly More Combo', 'DJI Mini 4 Pro'],
  ['Sony PS5 Slim Disc', 'PS5 Slim'],
  ['Consola Nintendo Switch 2', 'Nintendo Switch 2'],
  ['PS5 DualSense controller', 'DualSense'],
  ['Doudoune Moncler homme', 'Moncler jacket'],
  ['Canada Goose Expedition Parka', 'Canada Goose parka'],
  ['Chanel Classic Flap bag', 'Chanel Classic Flap'],
  ['Rolex Submariner Date', 'Rolex Submariner'],
  ['Montre Rolex homme', 'Rolex'],
  ['Omega x Swatch Speedmaster', 'Swatch Speedmaster'],
  ['iPhone 15 Pro with case and charger', 'iPhone 15 Pro'],
  ['iPhone 16 + Hülle, neu in OVP', 'iPhone 16'],
  ['Apple Watch Ultra 2 49mm Titanium Case', 'Apple Watch Ultra'],
  ['KitchenAid Artisan Stand Mixer', 'KitchenAid Stand Mixer'],
  ['PS5 with 2 controllers and games', 'PS5'],
  ['PlayStation 5 825GB', 'PlayStation 5'],
  ['Stihl GTA 26 Akku-Gehölzschneider', 'Stihl GTA 26'],
  ['Delonghi Magnifica S', "De'Longhi Magnifica"],
])('%s is %s', (title, name) => {
  expect(knownCost(title)?.name).toBe(name);
});

test('knows a bag by its initials and model', () => {
  expect(knownCost('LV Neverfull MM')?.dollars).toBeGreaterThan(1000);
});

test.each([
  'Chanel No 5 eau de parfum',
  'Gran Turismo 7 PS5',
  'Hülle für iPhone 16 Pro',
  'iPhone 16 Pro Max silicone case',
  'iPhone 16 Pro Schutzhülle',
  'Coque iPhone 15',
  'Funda Galaxy S25 Ultra',
  'Capinha iPhone 16',
  'Cinturino Apple Watch Ultra',
  'iPhone 17 hoesje',
  'Rolex Submariner empty box',
  'Dyson V15 replacement filter',
  'PS5 Gran Turismo 7',
  'Nintendo Switch Spiel Mario Kart',
  'PS5 controller',
  'Omega 3 capsules',
  'Light switch 2 gang',
  'Linen tablecloth',
  '',
])('%s has no known cost', (title) => {
  expect(knownCost(title)).toBeNull();
});
