import { guidanceFor } from '../testing/guidance';
import { chooseRoutes } from './chooseRoutes';

/** One for each common order, the last being a check that has no order of its own. */
const SITUATIONS = [
  { checkId: 'breast', purpose: 'follow_up', relative: 'no' },
  { checkId: 'breast', purpose: 'relative', relative: 'had' },
  { checkId: 'colorectal', purpose: 'relative', relative: 'had' },
  { checkId: 'colorectal', purpose: 'screen', relative: 'had' },
  { checkId: 'bone', purpose: 'discuss', relative: 'no' },
];

// Devices hold these ids with each step tried, since 0.2.0.
test.each([
  ['au', 'clinician clinician clinician colorectal-relative default'],
  ['ca', 'advice relative relative colorectal-relative default'],
  ['ca-ab', 'advice relative relative colorectal-relative default'],
  ['ca-bc', 'advice relative relative colorectal-relative default'],
  ['ca-mb', 'advice relative relative colorectal-relative default'],
  ['ca-nb', 'clinician assessment colorectal-family colorectal-family general'],
  ['ca-nl', 'clinician assessment colorectal-family colorectal-family general'],
  ['ca-ns', 'clinician assessment colorectal-family colorectal-family general'],
  ['ca-on', 'advice relative relative colorectal-relative default'],
  ['ca-pe', 'clinician assessment colorectal-family colorectal-family general'],
  ['ca-sk', 'advice relative relative colorectal-relative default'],
  ['fr', 'clinician assessment assessment colorectal-family general'],
  ['gb-eng', 'clinician clinician clinician colorectal-relative default'],
  ['gb-nir', 'clinician clinician clinician colorectal-relative default'],
  ['gb-sct', 'clinician clinician clinician colorectal-relative default'],
  ['gb-wls', 'clinician clinician clinician colorectal-relative default'],
  ['ie', 'clinician assessment assessment colorectal-family general'],
  ['nz', 'clinician clinician clinician colorectal-relative default'],
  ['us', 'clinician assessment assessment colorectal-family general'],
])('in %s, the steps tried are stored under: %s', (id, orderIds) => {
  const keys = SITUATIONS.map((status) => {
    const situation = { guidance: guidanceFor(id), status, facts: { ...status, hasDoctor: true } };
    return chooseRoutes(situation).ways.find((way) => way.id === 'own-clinic').key;
  });
  expect(keys).toEqual(orderIds.split(' ').map((orderId) => `${id}/${orderId}/own-clinic`));
});
