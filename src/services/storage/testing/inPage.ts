// The storage service alone, for browser tests that save faster than anyone can tap.
export { storage } from '..';
export { editProfile, forPerson, putRecord } from '../../../shared/stored';
