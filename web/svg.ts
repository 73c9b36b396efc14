import { createElement } from 'react';

/**
 * Stands in for react-native-svg in a browser. The app and its icons only draw plain shapes, which
 * the page does itself, at a fraction of the size and the rendering time.
 */
export const Svg = ({ testID, ...props }: { testID?: string }) => createElement('svg', props);
export const Circle = 'circle';
export const Ellipse = 'ellipse';
export const G = 'g';
export const Line = 'line';
export const Path = 'path';
export const Polygon = 'polygon';
export const Polyline = 'polyline';
export const Rect = 'rect';

export default Svg;
