declare module 'zipcodes' {
  export const codes: Record<string, { zip: string; latitude: number; longitude: number }>;
}
