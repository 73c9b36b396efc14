export { pack, unpack, type Directory, type PackedDirectory, type Place } from './directory';
export { findAreas } from './findAreas';
export { lookUp, QueryError, type Found, type QueryProblem, type Spot } from './lookUp';
export {
  byDistance,
  byTown,
  NEARBY_KM,
  placesAround,
  placesBeside,
  type PlaceResult,
} from './nearest';
export { MAX_QUERY_LENGTH } from './readQuery';
export { withUnplaced, type Arrangement } from './unplaced';
export { listedBy } from './listedBy';
