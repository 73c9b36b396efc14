/** The site that a link leads to, as shown beside it. */
export const hostOf = (url: string): string => url.replace(/^https?:\/\/(www\.)?|\/.*$/g, '');
