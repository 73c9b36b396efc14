import { guidanceFor } from '../testing/guidance';
import { chooseRoutes } from './chooseRoutes';

/** One for each common order, the last being a check that has no order of its own. */
const SITUATIONS = [
  { checkId: 'breast', purpose: 'follow_up', relative: 'no' },
  { checkId: 'breast', purpose: 'risk', relative: 'had', aboutFamily: true },
  { checkId: 'colorectal', purpose: 'risk', relative: 'had', aboutFamily: true },
  { checkId: 'bone', purpose: 'discuss', relative: 'no' },
];

// Devices hold these ids with each step tried, since 0.2.0.
test.each([
  ['au', 'clinician clinician clinician default'],
  ['ca', 'advice relative relative default'],
  ['ca-ab', 'advice relative relative default'],
  ['ca-bc', 'advice relative relative default'],
  ['ca-mb', 'advice relative relative default'],
  ['ca-nb', 'clinician assessment colorectal-family general'],
  ['ca-nl', 'clinician assessment colorectal-family general'],
  ['ca-ns', 'clinician assessment colorectal-family general'],
  ['ca-on', 'advice relative relative default'],
  ['ca-pe', 'clinician assessment colorectal-family general'],
  ['ca-sk', 'advice relative relative default'],
  ['fr', 'clinician assessment assessment general'],
  ['gb-eng', 'clinician clinician clinician default'],
  ['gb-nir', 'clinician clinician clinician default'],
  ['gb-sct', 'clinician clinician clinician default'],
  ['gb-wls', 'clinician clinician clinician default'],
  ['ie', 'clinician assessment assessment general'],
  ['nz', 'clinician clinician clinician default'],
  ['us', 'clinician assessment assessment general'],
])('in %s, the steps tried are stored under: %s', (id, orderIds) => {
  const keys = SITUATIONS.map((status) => {
    const facts = { ...status, hasDoctor: true };
    const situation = { guidance: guidanceFor(id), status: { ...status, risks: [] }, facts };
    return chooseRoutes(situation).ways.find((way) => way.id === 'own-clinic').key;
  });
  expect(keys).toEqual(orderIds.split(' ').map((orderId) => `${id}/${orderId}/own-clinic`));
});
