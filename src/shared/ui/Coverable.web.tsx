import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

/** Any other presentation takes the screen beneath out of the page, to be laid out again. */
export const FORM_PRESENTATION = 'transparentModal';

/** Under a form, a screen keeps its layout, and is out of reach of the eye and the keyboard. */
export const Coverable = ({ children }: { children: ReactNode }) => (
  <div style={{ display: 'contents', visibility: useIsFocused() ? undefined : 'hidden' }}>
    {children}
  </div>
);
