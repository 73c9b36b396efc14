/** What left the app for the system or another app, oldest first. */
export const handedOver = {
  links: [] as string[],
  sharedTexts: [] as string[],
  savedFiles: [] as { name: string; text: string }[],
  /** For the calendar: the file on Android, and the editor's fields as JSON on iOS. */
  events: [] as string[],
};
