export function createLocationFakes() {
  const urlOpener = {
    hasHandler: true,
    openedUrls: [] as string[],
    async openUrl(url: string): Promise<void> {
      if (!urlOpener.hasHandler) throw new Error(`No app handles url=${url}`);
      urlOpener.openedUrls.push(url);
    },
  };
  return { urlOpener };
}
