import { parseISO, set, subDays } from 'date-fns';
import express from 'express';
import { PRICE_AREAS } from '../../../src/api/constants';
import { startHttpServer } from '../network';
import { IN_OSLO } from '../time';
import { listSamplePrices } from './samplePrices';

function getPublicationTime(day: string): number {
  return set(subDays(parseISO(day, IN_OSLO), 1), { hours: 13, minutes: 15 }).getTime();
}

/** Serves the sample prices. A day's prices are published at 13:15 on the day before. */
export async function startPriceSource(getTime: () => number) {
  const app = express();
  const { url, stopServer } = await startHttpServer(app);
  const priceSource = { urlTemplate: `${url}/{area}/{date}`, isReachable: true, stopServer };

  app.get('/:area/:day', ({ params, socket }, response) => {
    const area = PRICE_AREAS.find((candidate) => candidate === params.area);
    const isPublished = getTime() >= getPublicationTime(params.day);
    if (!priceSource.isReachable) socket.destroy();
    else if (area && isPublished) response.json(listSamplePrices(area, params.day));
    else response.sendStatus(404);
  });
  return priceSource;
}
