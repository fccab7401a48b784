export { getPriceStatus, type KnownPrices } from './availability.js';
export { fetchAbsentPrices, storeFetchResult } from './fetching.js';
export { loadEffectivePrices, loadKnownPrices } from './homePrices.js';
export { getPublicationTime } from './marketDays.js';
export { describeIncompleteDay } from './priceDays.js';
export { readPriceFile } from './sources.js';
export { storePriceDays, type PriceByHour } from './spotPrices.js';
