/** The stored images of the documents that the page lays out, fetched from the app once each. */
export class Images {
  private known = new Map<string, HTMLImageElement>();

  constructor(private readonly read: (name: string) => Promise<string>) {}

  /** Decodes these images and forgets all others. One that cannot be read is left out. */
  async load(names: string[]): Promise<Map<string, HTMLImageElement>> {
    const images = new Map<string, HTMLImageElement>();
    const loads = names.map(async name =>
      images.set(name, this.known.get(name) ?? (await this.decode(name))),
    );
    await Promise.allSettled(loads);
    this.known = images;
    return images;
  }

  private async decode(name: string): Promise<HTMLImageElement> {
    const image = new Image();
    image.src = await this.read(name);
    await image.decode();
    return image;
  }
}
