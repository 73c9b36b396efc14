// A browser keeps saved answers per address, so `npm start` and the installed command share one.
export const HOST = '127.0.0.1';
export const PORT = 4811;
