import { foldText } from '@/shared/utils/text';

/** The units whose size is known, each with its spellings and its size as a power of ten of its base. */
const KNOWN_UNITS = [
  { base: 'g', power: 0, spelling: /^(g|gr|gram(me)?s?)$/ },
  { base: 'g', power: 3, spelling: /^(kgs?|kilos?|kilogram(me)?s?)$/ },
  { base: 'ml', power: 0, spelling: /^(ml|millilit(re|er)s?)$/ },
  { base: 'ml', power: 3, spelling: /^(l|lt|ltrs?|lit(re|er)s?)$/ },
  { base: 'lb', power: 0, spelling: /^(lbs?|pounds?)$/ },
];

export const plainUnit = (unit: string): string => foldText(unit).replace(/\.$/, '');

export function knownUnit(unit: string) {
  const plain = plainUnit(unit);
  return KNOWN_UNITS.find(({ spelling }) => spelling.test(plain));
}

/** How many places smaller a unit is than the one that prices are quoted in: 3 for g and ml, else 0. */
export function placesBelowPriceUnit(unit: string): number {
  const known = knownUnit(unit);
  return known && known.base !== 'lb' ? 3 - known.power : 0;
}
