export interface UrlOpener {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
}

export interface LocationAdapters {
  urlOpener: UrlOpener;
}
