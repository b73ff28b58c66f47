import { getCourseCardsContract, getPreviewImagesContract } from '@/domain/catalog/courseCards';
import { type Callable, defineCallable } from '@/functions/src/common/defineCallable';

import { type CatalogDependencies, getCourseCards, getPreviewImages } from './getCourseCards';

export function createCatalogFunctions(
  dependencies: CatalogDependencies,
): Record<'getCourseCards' | 'getPreviewImages', Callable> {
  return {
    getCourseCards: defineCallable(dependencies, getCourseCardsContract, (request, caller) =>
      getCourseCards(dependencies, request, caller),
    ),
    getPreviewImages: defineCallable(dependencies, getPreviewImagesContract, (request, caller) =>
      getPreviewImages(dependencies, request, caller),
    ),
  };
}
