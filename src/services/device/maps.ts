/** Android's system link, which opens whichever maps app the person uses. */
export const mapSearchUrl = (query: string): string => `geo:0,0?q=${encodeURIComponent(query)}`;

export const directionsUrl = mapSearchUrl;
