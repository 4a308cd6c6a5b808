/** Every query key. Invalidating a key also invalidates the longer keys that start with it. */
export const queryKeys = {
  all: [],
  profile: ['profile'],
  filter: ['filter'],
  quiz: ['quiz'],
  groupSession: ['groupSession'],
  permission: (name: string) => ['permission', name],
  location: ['location'],

  decks: ['decks'],
  deck: (selectedDogId: string, sessionId = 'solo') => ['decks', selectedDogId, sessionId],
  dogs: ['dogs'],
  dog: (dogId: string, selectedDogId: string) => ['dogs', dogId, selectedDogId],

  matches: ['matches'],
  matchList: ['matches', 'list'],
  matchSummary: ['matches', 'summary'],
  match: (matchId: string) => ['matches', 'detail', matchId],
  messages: (matchId: string) => ['messages', matchId],

  nearby: ['nearby'],
  parks: ['nearby', 'parks'],
  liveSessions: ['nearby', 'liveSessions'],

  meetups: ['meetups'],
  meetupList: ['meetups', 'list'],
  meetup: (meetupId: string) => ['meetups', 'detail', meetupId],

  contacts: ['contacts'],
  ownContacts: ['contacts', 'own'],
  contactCandidates: ['contacts', 'candidates'],
  watchedOwners: ['contacts', 'watchedOwners'],

  notifications: ['notifications'],
  notificationList: ['notifications', 'list'],
  notificationSummary: ['notifications', 'summary'],
  notificationSettings: ['notificationSettings'],
  pushRegistration: ['pushRegistration'],

  blocks: ['blocks'],
  pastMatches: ['pastMatches'],
};
