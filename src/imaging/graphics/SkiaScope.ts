import type { SkiaRuntime } from '../../services/skia';

interface SkiaResource {
  dispose: () => void;
}

/** Owns native objects. Garbage collection would release their memory too late. */
export class SkiaScope {
  private readonly resources: SkiaResource[] = [];

  constructor(readonly runtime: SkiaRuntime) {}

  /** Takes ownership of the result of `factoryName`. Skia's factories return null on failure. */
  addResource<Resource extends SkiaResource>(
    factoryName: string,
    resource: Resource | null,
  ): Resource {
    if (!resource) throw new Error(`Skia's ${factoryName} returned null`);
    this.resources.push(resource);
    return resource;
  }

  disposeResources(): void {
    for (const resource of this.resources.splice(0).reverse()) resource.dispose();
  }
}
