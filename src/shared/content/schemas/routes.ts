import * as v from 'valibot';
import {
  Count,
  Flag,
  Id,
  Line,
  LinkSchema,
  Localized,
  Phone,
  PublishedUrl,
  Spoken,
  Url,
  WhenSchema,
} from './common';

export const PhoneLineSchema = v.strictObject({
  phone: Phone,
  /** A menu option or an extension, which is shown and never dialled. */
  afterDialling: v.optional(Localized),
  /** What the number is. */
  label: v.optional(Localized),
  /** Given when the number comes from another page than its route's source. */
  source: v.optional(Url),
});
export type PhoneLine = v.InferOutput<typeof PhoneLineSchema>;

/** The parts of a route that a variant may replace. */
const wording = {
  /** What My checks shows as the next step, in a few words: "Call for your letter". */
  nextStep: v.optional(Localized),
  /** One or two short sentences, which stand above the button. */
  why: v.optional(Localized),
  /** What to pick on a booking site. In English, “quoted words” are marked as French. */
  steps: v.optional(v.array(Localized)),
  /** The check's own page on a booking site, where each is booked separately. */
  listing: v.optional(LinkSchema),
  /** Asking here gets something sent, and books nothing. Null takes that back. */
  sends: v.optional(v.nullable(v.picklist(['letter', 'kit']))),
  cost: v.optional(Localized),
  hours: v.optional(Localized),
  ready: v.optional(Localized),
  next: v.optional(Localized),
  /** What a relative may do here, and what only the person can. */
  forSomeoneElse: v.optional(Localized),
  email: v.optional(v.pipe(v.string(), v.email())),
  otherLines: v.optional(v.array(PhoneLineSchema)),
  source: v.optional(PublishedUrl),
};

/** Its button is the first that it has of `lists`, a number, `link`, `mapSearch` and the script. */
const RouteSchema = v.strictObject({
  ...wording,
  id: Id,
  /** The route is dropped from every order unless this holds. */
  when: v.optional(WhenSchema),
  name: Localized,
  nextStep: Localized,
  why: Localized,
  line: v.optional(PhoneLineSchema),
  /** Takes its numbers from the area's `lines` of this name. `label` says what they are. */
  areaLines: v.optional(v.strictObject({ name: Id, label: Localized })),
  /** Also shows the area's `links` of this name. */
  areaLinks: v.optional(Id),
  /** Lists the area's places of these kinds, each with Call and the script. */
  lists: v.optional(
    v.strictObject({ kinds: v.array(Id), label: Localized, note: v.optional(Localized) }),
  ),
  link: v.optional(LinkSchema),
  /** Shows `link` beside the number too, as a second way in. */
  linkBesideNumber: Flag,
  mapSearch: v.optional(v.picklist(['clinics', 'pharmacies'])),
  /** Shows the area's `callBack`. */
  hasCallBack: Flag,
  /** There is someone to speak to. A route with a number or places always takes a script. */
  takesScript: Flag,
  /** The common scripts that suit a call to it. Their conditions name each as the fact `script`. */
  scripts: v.optional(v.array(Id)),
  /** A site on which each listing is booked by itself. */
  booksEach: Flag,
  /** It is done on the spot, with nothing to book. */
  walkIn: Flag,
  /** A kit with no assessment first. It is dropped for someone at higher risk. */
  byPost: Flag,
  /** What to do when every step of an order that lists this route has failed. */
  lastResort: v.optional(Localized),
  /** Every variant that fits is applied, in order. */
  variants: v.optional(v.array(v.strictObject({ when: WhenSchema, ...wording }))),
});
export type AccessRoute = v.InferOutput<typeof RouteSchema>;

/** `routes.json`. An order may also name those in `data/common/routes.json`, or change their fields. */
export const RoutesSchema = v.array(RouteSchema);

const OrderSchema = v.strictObject({
  id: Id,
  when: WhenSchema,
  /** Tried in turn. */
  steps: v.pipe(v.array(Id), v.nonEmpty()),
  /** Listed beneath, and never "next". */
  also: v.optional(v.array(Id)),
  asksLetter: Flag,
  /** Steps that "No luck" passes over, because they cannot be taken until the letter comes. */
  needsLetter: v.optional(v.array(Id)),
});
export type Order = v.InferOutput<typeof OrderSchema>;

/** With no `steps`, an order takes those of its pack's `clinician`. */
const WrittenOrders = v.array(v.partial(OrderSchema, ['steps']));

/** `orders.json`. Of `first`, the common orders and `orders`, the first that fits and keeps a step is used. */
export const PackOrdersSchema = v.strictObject({
  /** How to reach someone who can assess. Null takes no common order. */
  clinician: v.nullable(v.pick(OrderSchema, ['steps', 'also'])),
  first: v.optional(WrittenOrders, []),
  orders: WrittenOrders,
});
export type PackOrders = v.InferOutput<typeof PackOrdersSchema>;

const CommonOrderSchema = v.strictObject({
  ...v.pick(OrderSchema, ['id', 'when']).entries,
  /** Steps that come before the clinician's. */
  startsWith: v.optional(v.array(Id)),
});

/** `data/common/orders.json`: when to go to a pack's `clinician`, before its `orders` and after them. */
export const CommonOrdersSchema = v.strictObject({
  first: v.array(CommonOrderSchema),
  last: CommonOrderSchema,
});
export type CommonOrders = v.InferOutput<typeof CommonOrdersSchema>;

/** `waits.json`: how long before asking after something. A pack's entries come before the common ones. */
export const WaitsSchema = v.array(
  v.strictObject({ when: WhenSchema, days: Count, workingDays: Flag }),
);
export type Waits = v.InferOutput<typeof WaitsSchema>;

/** The first entry that fits is used. Null says nothing. */
const Choices = v.optional(
  v.array(v.strictObject({ when: WhenSchema, text: v.nullable(Spoken) })),
  [],
);

/**
 * `scripts.json`. A jurisdiction's entries come before those in `data/common/scripts.json`. The
 * blanks are `age`, `topic`, `test`, `when` (of the last test), `due` (a told return date), and
 * `cancer` and `relativeAge` (of the youngest relative who had it).
 */
export const ScriptsSchema = v.strictObject({
  /** Stands above the first step, and is not spoken. */
  leads: v.optional(v.array(Line), []),
  /** Replaces the check's own words for `test`. */
  tests: Choices,
  greetings: Choices,
  requests: Choices,
  /** Clauses with no capital or full stop. The first that fits about each subject joins the sentence. */
  reasons: v.optional(v.array(v.strictObject({ about: Id, when: WhenSchema, text: Spoken })), []),
  /** The calls that have no need to hear a reason. */
  noReason: v.optional(v.array(v.strictObject({ when: WhenSchema })), []),
  /** With none that fits, the test's own `lastOne` is used. */
  lastTests: Choices,
  /** Opens a call that is made for someone else, and names that `person`. */
  openings: Choices,
  /** Takes the request's place once something awaited is late. */
  chases: Choices,
  /** Asks about a step's other checks. `test` lists all those that the same entry fits. */
  others: Choices,
  /** Asks for an interpreter in the language `interpreter`. */
  interpreters: Choices,
  /** All that fit are shown. One `forOneCheck` is left out of a call about several. */
  replies: v.optional(
    v.array(
      v.strictObject({ when: WhenSchema, theySay: Spoken, youSay: Spoken, forOneCheck: Flag }),
    ),
    [],
  ),
});
export type Scripts = v.InferOutput<typeof ScriptsSchema>;
