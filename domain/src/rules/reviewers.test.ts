import fc from 'fast-check';
import {
  entryQueues,
  mayReview,
  PROOF_AUDIENCES,
  proofAudience,
  reviewerQueues,
} from './reviewers.ts';
import { ROLES, VISIBILITIES } from './roles.ts';

const SEEDED = { seed: 10, numRuns: 1000 };
const IDS = ['ana', 'bo', 'cy'];
const EVERYONE = IDS.flatMap(id => ROLES.map(role => ({ id, role })));

const users = fc.constantFrom(...EVERYONE);
const storedEntries = fc.record({
  userId: fc.constantFrom(...IDS),
  audience: fc.constantFrom(...PROOF_AUDIENCES),
  visibility: fc.constantFrom(...VISIBILITIES),
  creatorId: fc.constantFrom(...IDS, null),
});
const newEntries = storedEntries.map(entry => ({
  ...entry,
  audience: proofAudience(entry, entry.userId),
}));

test.each([
  ['public', 'bo', ['bo moderator', 'cy moderator']],
  ['private', 'bo', ['bo member', 'bo moderator']],
  ['private', 'ana', ['bo moderator', 'cy moderator']],
  ['private', null, ['bo moderator', 'cy moderator']],
] as const)("Ana's entry in a %s challenge by %s goes to %j", (visibility, creatorId, expected) => {
  const challenge = { visibility, creatorId };
  const entry = { ...challenge, userId: 'ana', audience: proofAudience(challenge, 'ana') };
  const reviewers = EVERYONE.filter(user => mayReview(user, entry));
  expect(reviewers.map(({ id, role }) => `${id} ${role}`)).toEqual(expected);
});

test('someone may review every new entry, and it is never its owner', () => {
  const property = fc.property(newEntries, entry => {
    const reviewers = EVERYONE.filter(user => mayReview(user, entry));
    return reviewers.length > 0 && reviewers.every(({ id }) => id !== entry.userId);
  });
  fc.assert(property, SEEDED);
});

test("an entry is in a reviewer's queues once, and under its challenge's visibility alone", () => {
  const filters = fc.constantFrom(...VISIBILITIES, undefined);
  const property = fc.property(users, newEntries, filters, (user, entry, only) => {
    fc.pre(user.id !== entry.userId);
    const places = reviewerQueues(user, only).filter(queue => entryQueues(entry).includes(queue));
    const isListed = mayReview(user, entry) && (only ?? entry.visibility) === entry.visibility;
    expect(places).toHaveLength(Number(isListed));
  });
  fc.assert(property, SEEDED);
});

test("deleting the creator's account opens a decided entry to nobody new", () => {
  const property = fc.property(
    users,
    storedEntries,
    (user, entry) => mayReview(user, entry) || !mayReview(user, { ...entry, creatorId: null }),
  );
  fc.assert(property, SEEDED);
});
