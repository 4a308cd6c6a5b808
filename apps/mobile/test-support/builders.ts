/** API objects with plausible defaults. The signed-in user is Ana, with Biscuit. */
import { addMinutes } from 'date-fns/addMinutes';

import type {
  DeckCard,
  DeckFilter,
  Dog,
  DogProfile,
  GroupSession,
  LiveSession,
  Match,
  MatchMember,
  Meetup,
  Message,
  OwnerSummary,
  OwnSafety,
  Park,
  Profile,
  Schemas,
} from '@/types/api';

export const POSITION = { lat: 47.62, lng: -122.33 };
export const TOKENS = { userId: 'ana', accessToken: 'access-1', refreshToken: 'refresh-1' };
export const FILTER: DeckFilter = { gender: 'any', accountType: 'any', maxKm: 10, dogSizes: [] };

export function getTimeFromNow(minutes: number): string {
  return addMinutes(Date.now(), minutes).toISOString();
}

export function buildPage<Item>(...results: Item[]): { results: Item[]; next: null } {
  return { results, next: null };
}

/** The id is the lower-case name. */
function buildSummary(name: string): Schemas['DogSummary'] {
  return { id: name.toLowerCase(), name, photoUrl: `https://example.com/${name}.jpg` };
}

export function buildOwner(name: string): OwnerSummary {
  return { ...buildSummary(name), accountType: 'owner' };
}

export function buildDog(name: string, overrides: Partial<Dog> = {}): Dog {
  return {
    ...buildSummary(name),
    ownerId: 'ana',
    sex: 'female',
    breed: null,
    birthYear: null,
    size: null,
    description: null,
    isNeutered: null,
    isVaccinated: null,
    personalityType: null,
    quizVector: null,
    ...overrides,
  };
}

export function buildDogProfile(overrides: Partial<DogProfile> = {}): DogProfile {
  return {
    ...buildDog('Pepper', { ownerId: 'ben' }),
    owner: buildOwner('Ben'),
    distanceKm: 2,
    compatibility: null,
    ...overrides,
  };
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    ...buildOwner('Ana'),
    email: 'ana@example.com',
    gender: 'unspecified',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    hasLocation: true,
    dogs: [buildDog('Biscuit')],
    ...overrides,
  };
}

export function buildCard(name: string, overrides: Partial<DeckCard> = {}): DeckCard {
  const { id: dogId, photoUrl } = buildSummary(name);
  return {
    dogId,
    ownerId: 'ben',
    name,
    photoUrl,
    sex: 'female',
    size: null,
    birthYear: null,
    personalityType: null,
    distanceKm: 2,
    compatibility: null,
    ...overrides,
  };
}

export function buildMember(
  name: string,
  dogName: string,
  overrides: Partial<MatchMember> = {},
): MatchMember {
  return {
    ...buildSummary(name),
    dog: buildSummary(dogName),
    isDeleted: false,
    hasBooped: true,
    ...overrides,
  };
}

export function buildMatch(overrides: Partial<Match> = {}): Match {
  return {
    id: 'match-1',
    kind: 'pair',
    members: [buildMember('Ana', 'Biscuit'), buildMember('Ben', 'Pepper')],
    lastMessage: null,
    unreadCount: 0,
    isReadOnly: false,
    createdAt: getTimeFromNow(0),
    ...overrides,
  };
}

export function buildMessage(sequence: number, overrides: Partial<Message> = {}): Message {
  return {
    id: `message-${sequence}`,
    clientId: `client-${sequence}`,
    matchId: 'match-1',
    sequence,
    senderId: 'ben',
    body: `Message ${sequence}`,
    meetupId: null,
    sentAt: getTimeFromNow(0),
    ...overrides,
  };
}

export function buildOwnSafety(overrides: Partial<OwnSafety> = {}): OwnSafety {
  return {
    owner: buildOwner('Ana'),
    state: 'not_checked_in',
    updatedAt: null,
    hasOpenAlert: false,
    checkInDueAt: null,
    departureDueAt: null,
    isShared: false,
    ...overrides,
  };
}

export function buildMeetup(startsInMinutes: number, overrides: Partial<Meetup> = {}): Meetup {
  return {
    ...POSITION,
    id: 'meetup-1',
    matchId: 'match-1',
    proposerId: 'ben',
    parkName: 'Denny Park',
    note: null,
    status: 'accepted',
    checkInOpensAt: getTimeFromNow(startsInMinutes - 30),
    startsAt: getTimeFromNow(startsInMinutes),
    endsAt: getTimeFromNow(startsInMinutes + 2 * 60),
    safetyAccessEndsAt: getTimeFromNow(startsInMinutes + 24 * 60),
    attendees: [buildOwner('Ana'), buildOwner('Ben')],
    checkIns: [],
    ownResponse: 'accepted',
    ownSafety: buildOwnSafety({ checkInDueAt: getTimeFromNow(startsInMinutes + 30) }),
    watchedAttendees: [],
    ...overrides,
  };
}

export function buildProposal(startsInMinutes = 120): Meetup {
  return buildMeetup(startsInMinutes, {
    status: 'proposed',
    ownResponse: 'pending',
    ownSafety: null,
  });
}

export function buildMeetupAfterArrival(safety: Partial<OwnSafety> = {}): Meetup {
  return buildMeetup(0, {
    checkIns: [
      {
        id: 'check-in-1',
        meetupId: 'meetup-1',
        userId: 'ana',
        kind: 'arrived',
        at: getTimeFromNow(0),
      },
    ],
    ownSafety: buildOwnSafety({ state: 'arrived', ...safety }),
  });
}

export function buildPark(overrides: Partial<Park> = {}): Park {
  return {
    ...POSITION,
    id: 'park-1',
    name: 'Denny Park',
    isFenced: null,
    distanceKm: 1,
    ...overrides,
  };
}

export function buildLiveSession(ownerName: string, dogName: string): LiveSession {
  const owner = buildOwner(ownerName);
  return {
    ...POSITION,
    id: `live-${owner.id}`,
    userId: owner.id,
    owner,
    dogs: [buildSummary(dogName)],
    parkName: 'Denny Park',
    startedAt: getTimeFromNow(0),
    endsAt: getTimeFromNow(30),
  };
}

export function buildGroupSession(overrides: Partial<GroupSession> = {}): GroupSession {
  return {
    id: 'group-1',
    code: 'K7M2QX',
    state: 'active',
    hostId: 'ana',
    guestId: 'ben',
    expiresAt: getTimeFromNow(15),
    friend: buildOwner('Ben'),
    friendStatus: 'swiping',
    ...overrides,
  };
}

export function buildNotification(
  kind: Schemas['Notification']['kind'],
  targetId: string,
): Schemas['Notification'] {
  return {
    id: `notification-${kind}`,
    kind,
    targetId,
    title: `Title of ${kind}`,
    body: 'Body',
    createdAt: getTimeFromNow(0),
    readAt: null,
  };
}
