import type { ReactNode } from 'react';

/** A phone's own stack keeps the layout of every screen in it. */
export const FORM_PRESENTATION = 'card';

export const Coverable = ({ children }: { children: ReactNode }) => children;
