export const mapSearchUrl = (query: string): string =>
  `https://maps.apple.com/?q=${encodeURIComponent(query)}`;

export const directionsUrl = (address: string): string =>
  `https://maps.apple.com/?daddr=${encodeURIComponent(address)}`;
