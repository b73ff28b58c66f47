import { type HttpsFunction, onRequest } from 'firebase-functions/https';

import { FUNCTIONS_REGION } from '@/domain/callable';

import { type MediaDependencies, serveMedia } from './serveMedia';

/** A request holds up to three copies of a 10 MB file in memory. */
const MAX_CONCURRENT_REQUESTS = 24;

export function createMediaFunctions(dependencies: MediaDependencies): Record<'getMedia', HttpsFunction> {
  return {
    // Public, because players send no credentials: the URL's signature is the authorization.
    getMedia: onRequest(
      { region: FUNCTIONS_REGION, invoker: 'public', memory: '1GiB', concurrency: MAX_CONCURRENT_REQUESTS },
      (request, response) => serveMedia(dependencies, request, response),
    ),
  };
}
