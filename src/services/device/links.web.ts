/** Resolves to whether the link opened, or to undefined where that cannot be known. */
export async function openLink(url: string): Promise<boolean | undefined> {
  if (/^(tel|mailto):/.test(url)) {
    // A browser never says whether a dialler or a mail app took it.
    location.href = url;
    return undefined;
  }
  const tab = window.open(url, '_blank');
  if (tab) tab.opener = null;
  return tab !== null;
}
