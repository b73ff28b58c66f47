import { type HttpsFunction, onRequest } from 'firebase-functions/https';

import { FUNCTIONS_REGION } from '@/domain/callable';

import { type MediaDependencies, serveMedia } from './serveMedia';

export function createMediaFunctions(dependencies: MediaDependencies): Record<'getMedia', HttpsFunction> {
  return {
    // Public, because players send no credentials: the URL's signature is the authorization.
    getMedia: onRequest(
      { region: FUNCTIONS_REGION, invoker: 'public', memory: '1GiB' },
      (request, response) => serveMedia(dependencies, request, response),
    ),
  };
}
