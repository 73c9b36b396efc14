/** Resolves to true only when the link is known to have opened. */
export async function openLink(url: string): Promise<boolean> {
  if (/^(tel|mailto):/.test(url)) {
    // A browser never says whether a dialler or a mail app took it.
    location.href = url;
    return false;
  }
  const tab = window.open(url, '_blank');
  if (tab) tab.opener = null;
  return tab !== null;
}
