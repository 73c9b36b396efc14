export { callLanguage, callScript, SCRIPT_BLANKS } from './callScript';
export type { ResolvedRoute } from './chooseRoutes';
export { journeyOf, type Journey } from './journey';
export { noteAbout, routeToPlace } from './places';
export { areaOf, LASTING_FACTS, situationOf, type CoreFact, type Situation } from './situation';
