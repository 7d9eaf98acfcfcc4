import type { CatalogOptions } from '../createSessionCore';

export class LabelCatalog {
  constructor(readonly options: CatalogOptions) {}

  async restoreLabels(): Promise<void> {}
}
