// Generated from server/openapi.json by `npm run generate:api`.

/** The maximum length of each bounded field, in code points or list items. */
export const MAX_LENGTHS = {
  AppleSignIn: { identityToken: 2048, authorizationCode: 2048 },
  CodeInput: { code: 20 },
  DeckPageRequest: { excludedIds: 200 },
  EmailSignIn: { code: 32 },
  MessageSendRequest: { body: 1000 },
  PlanProposal: { placeId: 100, stationId: 100, placeText: 120 },
  ProfileInput: { firstName: 40, bio: 300, photoIds: 6, stationId: 100 },
  ProfileSetupInput: { firstName: 40, bio: 300, photoIds: 6, stationId: 100, code: 20 },
  PurchaseReceipt: { token: 16000 },
  PushTokenUpdate: { token: 512 },
  ReportCreate: { note: 500 },
  SocketCredentials: { token: 200 },
} as const;
