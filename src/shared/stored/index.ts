export * from './answerChanges';
export * from './changes';
export * from './counts';
export * from './profile';
export { FAMILY_CANCERS, MAX_AGE, type FamilyCancer } from './profileFacts';
export * from './recordChanges';
export * from './schemas';
export * from './searchChanges';
