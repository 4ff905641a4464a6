import { rawTimeZones } from '@vvo/tzdb';
import currencyByCountry from 'country-to-currency';
import { data as isoCurrencies } from 'currency-codes';
import { getCurrencySymbol } from './money';

// Hermes has neither Intl.supportedValuesOf nor Intl.DisplayNames, so the lists come from packages.

const FALLBACK_CURRENCY = 'USD';
const COMMON_CURRENCIES = ['GBP', 'USD', 'EUR', 'CAD', 'AUD', 'NZD'];

/** Returns the currency of the country that `timeZone` belongs to. */
export function guessCurrency(timeZone: string): string {
  const zone =
    rawTimeZones.find(({ name }) => name === timeZone) ??
    rawTimeZones.find(({ group }) => group.includes(timeZone));
  const currencies: Record<string, string> = currencyByCountry;
  return (zone && currencies[zone.countryCode]) ?? FALLBACK_CURRENCY;
}

/** Returns "GBP (£)", or the code alone for a currency with no symbol. */
export function formatCurrencyLabel(currency: string): string {
  const symbol = getCurrencySymbol(currency);
  return symbol === currency ? currency : `${currency} (${symbol})`;
}

export function formatTimeZoneLabel(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** Returns the currencies that a country uses: `current`, then the common ones, then the rest. */
export function listCurrencyOptions(current: string) {
  const codes = new Set([
    current,
    ...COMMON_CURRENCIES,
    ...Object.values(currencyByCountry).sort(),
  ]);
  return [...codes].flatMap(code =>
    isoCurrencies
      .filter(isoCurrency => isoCurrency.code === code)
      .map(({ currency }) => ({ value: code, label: currency, detail: code })),
  );
}

/** Returns every time zone, with `firstTimeZones` at the start. */
export function listTimeZoneOptions(firstTimeZones: string[]) {
  const zonesByName = new Map(rawTimeZones.map(zone => [zone.name, zone]));
  const names = new Set([...firstTimeZones, ...[...zonesByName.keys()].sort()]);
  return [...names].map(name => {
    const zone = zonesByName.get(name);
    return {
      value: name,
      label: formatTimeZoneLabel(name),
      detail: zone && `${zone.countryName} · ${zone.mainCities.join(', ')}`,
    };
  });
}
