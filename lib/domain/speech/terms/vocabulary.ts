import type { Session } from '@/types/records';
import { listPhrases } from '../tokens';
import type { Term } from './term';

interface ActivityPhrases {
  value: Term<'activity'>['value'];
  phrases: string[];
}

function defineActivity(
  type: Session['type'],
  mode: Session['mode'],
  general: string,
  specific: string,
): ActivityPhrases[] {
  return [
    { value: { type, mode, isSpecific: false }, phrases: listPhrases(general) },
    { value: { type, mode, isSpecific: true }, phrases: listPhrases(specific) },
  ];
}

export const ACTIVITIES = [
  ...defineActivity(
    'sparring',
    null,
    'sparring, sparred, spar, spars, spared, sparing',
    'body sparring, open sparring, tech spar',
  ),
  ...defineActivity(
    'bag',
    null,
    'bag, bags, bagwork, heavy bag, heavybag, punch bag, punchbag, punching bag',
    `
    speed bag, speed ball, speedball, double end bag, double end, maize bag, aqua bag,
    uppercut bag`,
  ),
  ...defineActivity(
    'pads',
    null,
    'pads, pad, padwork, mitts, mitt, mits, mittwork, focus mitts, focus pads',
    'paddles, body shield',
  ),
  ...defineActivity(
    'strength',
    null,
    `
    strength, weights, weight training, weight room, weightlifting, weight lifting, lifted,
    lifting, lift, strength and conditioning, s and c, snc`,
    `
    squats, squatted, deadlifts, deadlift, deadlifted, bench, benched, bench press, kettlebells,
    kettlebell, core, abs, leg day, calisthenics`,
  ),
  ...defineActivity(
    'roadwork',
    'run',
    'roadwork, road work, ran, run, running, jog, jogged, jogging, on the road',
    `
    sprints, hill sprints, treadmill, recovery run, recovery jog, tempo run, parkrun, park run`,
  ),
  ...defineActivity('roadwork', 'walk', 'walk, walked, walking', 'hike, hiked, recovery walk'),
  ...defineActivity(
    'roadwork',
    'ride',
    'ride, rode, cycled, cycling, cycle, bike, biked, biking',
    'spin, exercise bike, assault bike, recovery ride',
  ),
  ...defineActivity(
    'recovery',
    null,
    'recovery',
    `
    stretching, stretch, stretched, stretches, yoga, mobility, foam rolling, foam roller,
    foam rolled, ice bath, cold plunge, sauna, massage, sports massage, physio, pilates`,
  ),
  ...defineActivity(
    'circuit',
    null,
    'circuit, circuits',
    'conditioning, hiit, tabata, crossfit, bootcamp',
  ),
  ...defineActivity(
    'other',
    null,
    'other training',
    `
    skipping, skipped, skip, skipped rope, jump rope, jumped rope, jumping rope, rope, shadow,
    shadowboxing, shadow boxing, shadowboxed, shadow boxed, swim, swam, swimming, rowing, rowed,
    rower, footwork drills, drills, boxing class`,
  ),
];

export const RPE_WORDS = listPhrases(
  'rpe, r p e, rp, rpg, rpa, rpi, effort, effort level, intensity, exertion',
);

export const APPROXIMATION_WORDS = listPhrases(
  'about, around, roughly, like, maybe, probably, approximately',
);

export const EATING_WORDS = listPhrases(
  'had, ate, eaten, drank, drunk, grabbed, necked, downed, snacked on',
);

export const PLAN_PHRASES = listPhrases(`
    book, booked, booking, schedule, scheduled, plan, planned, planning, remind me, pencil,
    going to, gonna, will, ill, ive got, weve got, coming up, later`);

export const PAST_WORDS = [
  ...EATING_WORDS,
  ...listPhrases(`
    did, done, went, was, finished, smashed, trained, ran, jogged, walked, rode, cycled, sparred,
    lifted, skipped, swam, stretched, worked, felt, took`),
];

export const SEQUENCE_PHRASES = listPhrases(
  'then, after that, afterwards, followed by, also, finished with, finished off with',
);

export const CONNECTIVE_PHRASES = [
  ...SEQUENCE_PHRASES,
  ...listPhrases('and, plus, but, so, so far, ok, okay, um, uh, er, erm, oh, yeah'),
];

/** Words that carry no value. They are the only words that a result omits. */
export const FILLER_PHRASES = listPhrases(
  [
    ...APPROXIMATION_WORDS,
    ...EATING_WORDS,
    ...PLAN_PHRASES,
    ...CONNECTIVE_PHRASES,
    `
    a, an, the, i, im, ive, id, we, weve, it, its, that, thats, me, my, us, some, of, on, in, at,
    for, to, with, as, from, is, was, were, be, been, have, has, eat, drink, did, do, done, doing,
    got, get, went, went out, go, going, hit, smashed, managed, finished, took, lasted, spent,
    put, banged out, knocked out, just, already, now, right now, please, thanks, log, add,
    session, sesh, workout, training, trained, total, altogether, all together, overall, ish, say,
    after, again, bit of, snack, at the gym, in the gym, to the gym, down the gym, hit the gym,
    woke up, got up, to finish, mate, instead, as well, too, earlier, before training,
    before the gym, post workout, beforehand`,
  ].join(','),
);

/** After one of these, an activity, a weight or a drink did not happen, or is not the speaker's. */
export const NEGATION_PHRASES = listPhrases(`
    no, not, never, didnt, didnt make, dont, havent, couldnt, cant, wont, skipped, missed, cancel,
    cancelled, canceled, instead of, need, needs, want, wanted, should, meant, supposed,
    was going, was gonna, target, goal, aiming, move, moved, bought, buy, prepped, he, hes, she,
    shes, who, opponent, might, may, could, hoping, thinking`);

/** A clause with one of these was cancelled, or has no single date. */
export const VOIDING_PHRASES = [
  ...listPhrases(`
    cancelled, canceled, called off, is off, was off, didnt happen, next week, last week, weekend,
    next month, weeks, days, other day`),
  ...listPhrases(`
    first, second, third, fourth, fifth, sixth, seventh, eighth, ninth, tenth, eleventh, twelfth,
    thirteenth, fourteenth, fifteenth, sixteenth, seventeenth, eighteenth, nineteenth, twentieth,
    twenty, thirtieth, thirty`).map((ordinal) => `on the ${ordinal}`),
];

/** After one of these, a quantity describes a part, a repetition or a change. */
export const PARTITIVE_PHRASES = listPhrases(`
    first, last, final, opening, after, every, per, x, by, times, won, lost, gained, than, under,
    over, sets of, lots of, rounds of, slept, slept for`);

/** Boxing talk that contains an activity or a number and means neither. */
export const IDIOMS = listPhrases(`
    one two, one twos, 1 2, 1 2s, ran out, run out, running out, ran into, ran late, running late,
    walk him, walked him, walking him, walk her, walked her, walking her, walked into,
    walked onto, walking into, bag of, bags of`);

/** Free text with one of these words is a note on a session. */
export const NOTE_WORDS = listPhrases(`
    note, notes, worked, working, work on, drilled, drilling, practised, practiced, focus,
    focused, focusing, felt, feeling, feel, kept, jab, jabs, hook, hooks, uppercut, uppercuts,
    cross, right hand, combos, combinations, counters, body shots, footwork, defence, defense,
    guard, head movement, slips, legs, arms, shoulder, shoulders, knee, wrist, hands, upper body,
    lower body, tired, knackered, gassed, shattered, sore, sharp, flat, strong, easy, steady,
    light, hard, heavy, tough, brutal, good, great, solid, decent, quick, slow, long, fast,
    fasted, technical, nice, only, hills, intervals, warm up, warmed up, cool down`);

/** Free text that starts with one of these describes the item before it. */
export const PREPOSITIONS = listPhrases(
  'along, round, around, in, at, on, with, down, up, through, against, by',
);
