import { reply } from '../clock';
import { isIos } from '../engine';
import { textAt } from './files';
import { handedOver } from './handedOver';

/** The app's own editor on iOS, and @react-native-documents/viewer's Kotlin on Android. */
export const calendar: Record<string, object> = isIos
  ? {
      EventEditor: {
        open: (event: object) =>
          reply(() => {
            handedOver.events.push(JSON.stringify(event));
            return true;
          }),
      },
    }
  : {
      RNDocumentViewer: {
        viewDocument: (uri: string) =>
          reply(() => {
            handedOver.events.push(textAt(uri));
            return null;
          }),
      },
    };
