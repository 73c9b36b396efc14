export { pack, unpack, type Directory, type PackedDirectory, type Place } from './directory';
export { findAreas } from './findAreas';
export { lookUp, QueryError, type Found, type QueryProblem, type Spot } from './lookUp';
export { byDistance, NEARBY_KM, placesAround, unmeasuredAround, type PlaceResult } from './nearest';
export { MAX_QUERY_LENGTH } from './readQuery';
