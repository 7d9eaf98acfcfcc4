import type { CatalogOptions } from '../createSessionCore';

export class CommentCatalog {
  constructor(readonly options: CatalogOptions) {}
}
