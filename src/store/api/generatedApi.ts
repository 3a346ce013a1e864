import { baseApi as api } from "./baseApi";
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    sendSignInCode: build.mutation<
      SendSignInCodeApiResponse,
      SendSignInCodeApiArg
    >({
      query: (queryArg) => ({
        url: `/api/auth/email/code`,
        method: "POST",
        body: queryArg.signInCodeRequest,
      }),
    }),
    createAppleNonce: build.mutation<
      CreateAppleNonceApiResponse,
      CreateAppleNonceApiArg
    >({
      query: () => ({ url: `/api/auth/apple/nonce`, method: "POST" }),
    }),
    registerPushToken: build.mutation<
      RegisterPushTokenApiResponse,
      RegisterPushTokenApiArg
    >({
      query: (queryArg) => ({
        url: `/api/auth/push-token`,
        method: "PUT",
        body: queryArg.pushTokenUpdate,
      }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: () => ({ url: `/api/auth/session`, method: "DELETE" }),
    }),
    signInWithEmail: build.mutation<
      SignInWithEmailApiResponse,
      SignInWithEmailApiArg
    >({
      query: (queryArg) => ({
        url: `/api/auth/email/session`,
        method: "POST",
        body: queryArg.emailSignIn,
      }),
    }),
    signInWithApple: build.mutation<
      SignInWithAppleApiResponse,
      SignInWithAppleApiArg
    >({
      query: (queryArg) => ({
        url: `/api/auth/apple/session`,
        method: "POST",
        body: queryArg.appleSignIn,
      }),
    }),
    getConfig: build.query<GetConfigApiResponse, GetConfigApiArg>({
      query: () => ({ url: `/api/config` }),
    }),
    getMe: build.query<GetMeApiResponse, GetMeApiArg>({
      query: () => ({ url: `/api/me` }),
    }),
    deleteAccount: build.mutation<
      DeleteAccountApiResponse,
      DeleteAccountApiArg
    >({
      query: () => ({ url: `/api/me`, method: "DELETE" }),
    }),
    setBirthDate: build.mutation<SetBirthDateApiResponse, SetBirthDateApiArg>({
      query: (queryArg) => ({
        url: `/api/me/birth-date`,
        method: "PUT",
        body: queryArg.birthDateUpdate,
      }),
    }),
    updatePreferences: build.mutation<
      UpdatePreferencesApiResponse,
      UpdatePreferencesApiArg
    >({
      query: (queryArg) => ({
        url: `/api/me/preferences`,
        method: "PATCH",
        body: queryArg.preferencesUpdate,
      }),
    }),
    createDataExportLink: build.mutation<
      CreateDataExportLinkApiResponse,
      CreateDataExportLinkApiArg
    >({
      query: () => ({ url: `/api/me/data-export-link`, method: "POST" }),
    }),
    uploadPhoto: build.mutation<UploadPhotoApiResponse, UploadPhotoApiArg>({
      query: (queryArg) => ({
        url: `/api/photos`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    updateProfile: build.mutation<
      UpdateProfileApiResponse,
      UpdateProfileApiArg
    >({
      query: (queryArg) => ({
        url: `/api/me/profile`,
        method: "PUT",
        body: queryArg.profileInput,
      }),
    }),
    completeProfile: build.mutation<
      CompleteProfileApiResponse,
      CompleteProfileApiArg
    >({
      query: (queryArg) => ({
        url: `/api/me/profile`,
        method: "POST",
        body: queryArg.profileSetupInput,
      }),
    }),
    getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
      query: (queryArg) => ({
        url: `/api/profiles/${encodeURIComponent(String(queryArg.userId))}`,
      }),
    }),
    listStations: build.query<ListStationsApiResponse, ListStationsApiArg>({
      query: (queryArg) => ({
        url: `/api/stations`,
        params: {
          city: queryArg.city,
        },
      }),
    }),
    getDeckPage: build.mutation<GetDeckPageApiResponse, GetDeckPageApiArg>({
      query: (queryArg) => ({
        url: `/api/deck`,
        method: "POST",
        body: queryArg.deckPageRequest,
      }),
    }),
    createSwipe: build.mutation<CreateSwipeApiResponse, CreateSwipeApiArg>({
      query: (queryArg) => ({
        url: `/api/swipes`,
        method: "POST",
        body: queryArg.swipeRequest,
      }),
    }),
    undoPass: build.mutation<UndoPassApiResponse, UndoPassApiArg>({
      query: (queryArg) => ({
        url: `/api/swipes/${encodeURIComponent(String(queryArg.targetId))}`,
        method: "DELETE",
      }),
    }),
    getIncomingSwipeSummary: build.query<
      GetIncomingSwipeSummaryApiResponse,
      GetIncomingSwipeSummaryApiArg
    >({
      query: () => ({ url: `/api/incoming-swipes/summary` }),
    }),
    listIncomingSwipes: build.query<
      ListIncomingSwipesApiResponse,
      ListIncomingSwipesApiArg
    >({
      query: (queryArg) => ({
        url: `/api/incoming-swipes`,
        params: {
          beforeSentAt: queryArg.beforeSentAt,
          beforeId: queryArg.beforeId,
        },
      }),
    }),
    listMatches: build.query<ListMatchesApiResponse, ListMatchesApiArg>({
      query: (queryArg) => ({
        url: `/api/matches`,
        params: {
          stage: queryArg.stage,
          limit: queryArg.limit,
          after: queryArg.after,
        },
      }),
    }),
    getMatch: build.query<GetMatchApiResponse, GetMatchApiArg>({
      query: (queryArg) => ({
        url: `/api/matches/${encodeURIComponent(String(queryArg.matchId))}`,
      }),
    }),
    closeMatch: build.mutation<CloseMatchApiResponse, CloseMatchApiArg>({
      query: (queryArg) => ({
        url: `/api/matches/${encodeURIComponent(String(queryArg.matchId))}/close`,
        method: "POST",
      }),
    }),
    listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
      query: (queryArg) => ({
        url: `/api/matches/${encodeURIComponent(String(queryArg.matchId))}/messages`,
        params: {
          beforeSequence: queryArg.beforeSequence,
          afterSequence: queryArg.afterSequence,
          limit: queryArg.limit,
        },
      }),
    }),
    sendMessage: build.mutation<SendMessageApiResponse, SendMessageApiArg>({
      query: (queryArg) => ({
        url: `/api/messages`,
        method: "POST",
        body: queryArg.messageSendRequest,
      }),
    }),
    updateReadMarker: build.mutation<
      UpdateReadMarkerApiResponse,
      UpdateReadMarkerApiArg
    >({
      query: (queryArg) => ({
        url: `/api/matches/${encodeURIComponent(String(queryArg.matchId))}/read-marker`,
        method: "PUT",
        body: queryArg.readMarker,
      }),
    }),
    getUnreadTotal: build.query<
      GetUnreadTotalApiResponse,
      GetUnreadTotalApiArg
    >({
      query: () => ({ url: `/api/unread-total` }),
    }),
    getPlaceSuggestions: build.query<
      GetPlaceSuggestionsApiResponse,
      GetPlaceSuggestionsApiArg
    >({
      query: (queryArg) => ({
        url: `/api/matches/${encodeURIComponent(String(queryArg.matchId))}/place-suggestions`,
      }),
    }),
    searchPlaces: build.query<SearchPlacesApiResponse, SearchPlacesApiArg>({
      query: (queryArg) => ({
        url: `/api/places`,
        params: {
          query: queryArg.query,
        },
      }),
    }),
    listPlans: build.query<ListPlansApiResponse, ListPlansApiArg>({
      query: (queryArg) => ({
        url: `/api/matches/${encodeURIComponent(String(queryArg.matchId))}/plans`,
        params: {
          before: queryArg.before,
        },
      }),
    }),
    proposePlan: build.mutation<ProposePlanApiResponse, ProposePlanApiArg>({
      query: (queryArg) => ({
        url: `/api/matches/${encodeURIComponent(String(queryArg.matchId))}/plans`,
        method: "POST",
        body: queryArg.planProposal,
      }),
    }),
    acceptPlan: build.mutation<AcceptPlanApiResponse, AcceptPlanApiArg>({
      query: (queryArg) => ({
        url: `/api/plans/${encodeURIComponent(String(queryArg.planId))}/accept`,
        method: "POST",
      }),
    }),
    declinePlan: build.mutation<DeclinePlanApiResponse, DeclinePlanApiArg>({
      query: (queryArg) => ({
        url: `/api/plans/${encodeURIComponent(String(queryArg.planId))}/decline`,
        method: "POST",
      }),
    }),
    cancelPlan: build.mutation<CancelPlanApiResponse, CancelPlanApiArg>({
      query: (queryArg) => ({
        url: `/api/plans/${encodeURIComponent(String(queryArg.planId))}/cancel`,
        method: "POST",
      }),
    }),
    getPlanAgenda: build.query<GetPlanAgendaApiResponse, GetPlanAgendaApiArg>({
      query: () => ({ url: `/api/plan-agenda` }),
    }),
    dismissPlanNotice: build.mutation<
      DismissPlanNoticeApiResponse,
      DismissPlanNoticeApiArg
    >({
      query: (queryArg) => ({
        url: `/api/plan-notices/${encodeURIComponent(String(queryArg.planId))}`,
        method: "DELETE",
      }),
    }),
    getAllowance: build.query<GetAllowanceApiResponse, GetAllowanceApiArg>({
      query: () => ({ url: `/api/allowance` }),
    }),
    verifyPurchase: build.mutation<
      VerifyPurchaseApiResponse,
      VerifyPurchaseApiArg
    >({
      query: (queryArg) => ({
        url: `/api/purchases`,
        method: "POST",
        body: queryArg.purchaseReceipt,
      }),
    }),
    checkCode: build.mutation<CheckCodeApiResponse, CheckCodeApiArg>({
      query: (queryArg) => ({
        url: `/api/codes/check`,
        method: "POST",
        body: queryArg.codeInput,
      }),
    }),
    listCoupons: build.query<ListCouponsApiResponse, ListCouponsApiArg>({
      query: () => ({ url: `/api/coupons` }),
    }),
    claimCoupon: build.mutation<ClaimCouponApiResponse, ClaimCouponApiArg>({
      query: (queryArg) => ({
        url: `/api/coupons/claim`,
        method: "POST",
        body: queryArg.codeInput,
      }),
    }),
    getInvite: build.query<GetInviteApiResponse, GetInviteApiArg>({
      query: () => ({ url: `/api/invite` }),
    }),
    listBlockedUsers: build.query<
      ListBlockedUsersApiResponse,
      ListBlockedUsersApiArg
    >({
      query: (queryArg) => ({
        url: `/api/blocks`,
        params: {
          after: queryArg.after,
        },
      }),
    }),
    blockUser: build.mutation<BlockUserApiResponse, BlockUserApiArg>({
      query: (queryArg) => ({
        url: `/api/blocks/${encodeURIComponent(String(queryArg.userId))}`,
        method: "PUT",
      }),
    }),
    unblockUser: build.mutation<UnblockUserApiResponse, UnblockUserApiArg>({
      query: (queryArg) => ({
        url: `/api/blocks/${encodeURIComponent(String(queryArg.userId))}`,
        method: "DELETE",
      }),
    }),
    createReport: build.mutation<CreateReportApiResponse, CreateReportApiArg>({
      query: (queryArg) => ({
        url: `/api/reports`,
        method: "POST",
        body: queryArg.reportCreate,
      }),
    }),
    listPastChats: build.query<ListPastChatsApiResponse, ListPastChatsApiArg>({
      query: (queryArg) => ({
        url: `/api/past-chats`,
        params: {
          after: queryArg.after,
        },
      }),
    }),
    listWarnings: build.query<ListWarningsApiResponse, ListWarningsApiArg>({
      query: () => ({ url: `/api/warnings` }),
    }),
    acknowledgeWarning: build.mutation<
      AcknowledgeWarningApiResponse,
      AcknowledgeWarningApiArg
    >({
      query: (queryArg) => ({
        url: `/api/warnings/${encodeURIComponent(String(queryArg.warningId))}/acknowledge`,
        method: "POST",
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type SendSignInCodeApiResponse = unknown;
export type SendSignInCodeApiArg = {
  signInCodeRequest: SignInCodeRequest;
};
export type CreateAppleNonceApiResponse =
  /** status 200 Successful Response */ IssuedAppleNonce;
export type CreateAppleNonceApiArg = void;
export type RegisterPushTokenApiResponse = unknown;
export type RegisterPushTokenApiArg = {
  pushTokenUpdate: PushTokenUpdate;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type SignInWithEmailApiResponse =
  /** status 200 Successful Response */ SignInResult;
export type SignInWithEmailApiArg = {
  emailSignIn: EmailSignIn;
};
export type SignInWithAppleApiResponse =
  /** status 200 Successful Response */ SignInResult;
export type SignInWithAppleApiArg = {
  appleSignIn: AppleSignIn;
};
export type GetConfigApiResponse =
  /** status 200 Successful Response */ PublicConfig;
export type GetConfigApiArg = void;
export type GetMeApiResponse = /** status 200 Successful Response */ Me;
export type GetMeApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type SetBirthDateApiResponse = /** status 200 Successful Response */ Me;
export type SetBirthDateApiArg = {
  birthDateUpdate: BirthDateUpdate;
};
export type UpdatePreferencesApiResponse =
  /** status 200 Successful Response */ Me;
export type UpdatePreferencesApiArg = {
  preferencesUpdate: PreferencesUpdate;
};
export type CreateDataExportLinkApiResponse =
  /** status 200 Successful Response */ DataExportLink;
export type CreateDataExportLinkApiArg = void;
export type UploadPhotoApiResponse =
  /** status 201 Successful Response */ ProfilePhoto;
export type UploadPhotoApiArg = {
  body: Blob;
};
export type UpdateProfileApiResponse = /** status 200 Successful Response */ Me;
export type UpdateProfileApiArg = {
  profileInput: ProfileInput;
};
export type CompleteProfileApiResponse =
  /** status 200 Successful Response */ Me;
export type CompleteProfileApiArg = {
  profileSetupInput: ProfileSetupInput;
};
export type GetProfileApiResponse =
  /** status 200 Successful Response */ ProfileView;
export type GetProfileApiArg = {
  userId: string;
};
export type ListStationsApiResponse =
  /** status 200 Successful Response */ StationList;
export type ListStationsApiArg = {
  city: City;
};
export type GetDeckPageApiResponse =
  /** status 200 Successful Response */ DeckPage;
export type GetDeckPageApiArg = {
  deckPageRequest: DeckPageRequest;
};
export type CreateSwipeApiResponse =
  /** status 200 Successful Response */ SwipeResult;
export type CreateSwipeApiArg = {
  swipeRequest: SwipeRequest;
};
export type UndoPassApiResponse = unknown;
export type UndoPassApiArg = {
  targetId: string;
};
export type GetIncomingSwipeSummaryApiResponse =
  /** status 200 Successful Response */ IncomingSwipeSummary;
export type GetIncomingSwipeSummaryApiArg = void;
export type ListIncomingSwipesApiResponse =
  /** status 200 Successful Response */ IncomingSwipePage;
export type ListIncomingSwipesApiArg = {
  beforeSentAt?: string;
  beforeId?: string;
};
export type ListMatchesApiResponse =
  /** status 200 Successful Response */ MatchPage;
export type ListMatchesApiArg = {
  stage?: MatchStage | null;
  limit?: number;
  after?: string | null;
};
export type GetMatchApiResponse =
  /** status 200 Successful Response */ MatchDetails;
export type GetMatchApiArg = {
  matchId: string;
};
export type CloseMatchApiResponse = unknown;
export type CloseMatchApiArg = {
  matchId: string;
};
export type ListMessagesApiResponse =
  /** status 200 Successful Response */ MessagePage;
export type ListMessagesApiArg = {
  matchId: string;
  beforeSequence?: number | null;
  afterSequence?: number | null;
  limit?: number;
};
export type SendMessageApiResponse =
  /** status 200 Successful Response */ ChatMessage;
export type SendMessageApiArg = {
  messageSendRequest: MessageSendRequest;
};
export type UpdateReadMarkerApiResponse = unknown;
export type UpdateReadMarkerApiArg = {
  matchId: string;
  readMarker: ReadMarker;
};
export type GetUnreadTotalApiResponse =
  /** status 200 Successful Response */ UnreadTotal;
export type GetUnreadTotalApiArg = void;
export type GetPlaceSuggestionsApiResponse =
  /** status 200 Successful Response */ PlaceSuggestions;
export type GetPlaceSuggestionsApiArg = {
  matchId: string;
};
export type SearchPlacesApiResponse =
  /** status 200 Successful Response */ MeetingPlace[];
export type SearchPlacesApiArg = {
  query: string;
};
export type ListPlansApiResponse =
  /** status 200 Successful Response */ PlanPage;
export type ListPlansApiArg = {
  matchId: string;
  before?: string | null;
};
export type ProposePlanApiResponse =
  /** status 201 Successful Response */ PlanDetails;
export type ProposePlanApiArg = {
  matchId: string;
  planProposal: PlanProposal;
};
export type AcceptPlanApiResponse =
  /** status 200 Successful Response */ PlanDetails;
export type AcceptPlanApiArg = {
  planId: string;
};
export type DeclinePlanApiResponse =
  /** status 200 Successful Response */ PlanDetails;
export type DeclinePlanApiArg = {
  planId: string;
};
export type CancelPlanApiResponse =
  /** status 200 Successful Response */ PlanDetails;
export type CancelPlanApiArg = {
  planId: string;
};
export type GetPlanAgendaApiResponse =
  /** status 200 Successful Response */ PlanAgenda;
export type GetPlanAgendaApiArg = void;
export type DismissPlanNoticeApiResponse = unknown;
export type DismissPlanNoticeApiArg = {
  planId: string;
};
export type GetAllowanceApiResponse =
  /** status 200 Successful Response */ AllowanceStatus;
export type GetAllowanceApiArg = void;
export type VerifyPurchaseApiResponse =
  /** status 200 Successful Response */ PurchaseVerification;
export type VerifyPurchaseApiArg = {
  purchaseReceipt: PurchaseReceipt;
};
export type CheckCodeApiResponse =
  /** status 200 Successful Response */ CodeOffer;
export type CheckCodeApiArg = {
  codeInput: CodeInput;
};
export type ListCouponsApiResponse =
  /** status 200 Successful Response */ CouponList;
export type ListCouponsApiArg = void;
export type ClaimCouponApiResponse =
  /** status 200 Successful Response */ Coupon;
export type ClaimCouponApiArg = {
  codeInput: CodeInput;
};
export type GetInviteApiResponse =
  /** status 200 Successful Response */ InviteSummary;
export type GetInviteApiArg = void;
export type ListBlockedUsersApiResponse =
  /** status 200 Successful Response */ BlockedUserPage;
export type ListBlockedUsersApiArg = {
  after?: string | null;
};
export type BlockUserApiResponse = unknown;
export type BlockUserApiArg = {
  userId: string;
};
export type UnblockUserApiResponse = unknown;
export type UnblockUserApiArg = {
  userId: string;
};
export type CreateReportApiResponse = unknown;
export type CreateReportApiArg = {
  reportCreate: ReportCreate;
};
export type ListPastChatsApiResponse =
  /** status 200 Successful Response */ PastChatPage;
export type ListPastChatsApiArg = {
  after?: string | null;
};
export type ListWarningsApiResponse =
  /** status 200 Successful Response */ WarningNotice[];
export type ListWarningsApiArg = void;
export type AcknowledgeWarningApiResponse = unknown;
export type AcknowledgeWarningApiArg = {
  warningId: string;
};
export type ErrorBody = {
  code: string;
  message: string;
  fields?: {
    [key: string]: string;
  } | null;
};
export type SignInCodeRequest = {
  email: string;
};
export type IssuedAppleNonce = {
  nonce: string;
};
export type PushTokenUpdate = {
  token: string;
};
export type Gender = "woman" | "man" | "nonbinary";
export type StayReason = "visiting" | "working_holiday" | "studying" | "living";
export type ProfilePhoto = {
  id: string;
  cardUrl: string;
  thumbnailUrl: string;
  blurhash: string;
};
export type City = "tokyo" | "osaka" | "kyoto";
export type StationSummary = {
  id: string;
  name: string;
  city: City;
};
export type DistanceBand =
  "under_2_km" | "from_2_to_5_km" | "from_5_to_10_km" | "farther";
export type Profile = {
  id: string;
  firstName: string;
  age: number;
  gender: Gender;
  reason: StayReason;
  bio: string;
  photos: ProfilePhoto[];
  station: StationSummary;
  distanceBand: DistanceBand;
  daysLeft: number | null;
};
export type GenderFilter = "everyone" | "same";
export type Me = {
  id: string;
  email: string | null;
  birthDate: string | null;
  departureDate: string | null;
  profile: Profile | null;
  genderFilter: GenderFilter;
  isVisibleToSameGenderOnly: boolean;
  isPaused: boolean;
  planEmailsEnabled: boolean;
};
export type SignInResult = {
  token: string;
  me: Me;
};
export type EmailSignIn = {
  email: string;
  code: string;
  tutorialSeen?: boolean;
};
export type AppleSignIn = {
  identityToken: string;
  authorizationCode: string;
  tutorialSeen?: boolean;
};
export type PublicConfig = {
  operatorName: string;
  supportEmail: string;
};
export type BirthDateUpdate = {
  birthDate: string;
};
export type PreferencesUpdate = {
  genderFilter?: GenderFilter | null;
  isVisibleToSameGenderOnly?: boolean | null;
  isPaused?: boolean | null;
  planEmailsEnabled?: boolean | null;
};
export type DataExportLink = {
  url: string;
};
export type ProfileInput = {
  firstName: string;
  gender: Gender;
  reason: StayReason;
  departureDate: string | null;
  bio: string;
  photoIds: string[];
  stationId: string;
};
export type ProfileSetupInput = {
  firstName: string;
  gender: Gender;
  reason: StayReason;
  departureDate: string | null;
  bio: string;
  photoIds: string[];
  stationId: string;
  code?: string | null;
};
export type SwipeKind = "pass" | "matcha" | "treat";
export type ProfileView = {
  profile: Profile;
  canSwipe: boolean;
  incomingSwipeKind: SwipeKind | null;
};
export type StationOption = {
  id: string;
  city: City;
  name: string;
  nameJa: string;
  lines: string[];
  aliases: string[];
};
export type StationList = {
  stations: StationOption[];
};
export type DeckCard = {
  profile: Profile;
  isTreat: boolean;
};
export type DeckPage = {
  cards: DeckCard[];
  hasMore: boolean;
};
export type DeckPageRequest = {
  excludedIds: string[];
};
export type EntitlementKind = "week" | "month" | "monthly_sub" | "invite_trial";
export type StoreName = "app_store" | "google_play";
export type SubscriptionStatus = {
  store: StoreName;
  periodEndsAt: string;
  willRenew: boolean;
  isInGracePeriod: boolean;
};
export type AccessPeriod = {
  kind: EntitlementKind;
  startsAt: string;
  endsAt: string;
};
export type UnlimitedAccess = {
  kind: EntitlementKind;
  endsAt: string;
  subscription: SubscriptionStatus | null;
  queuedPeriods: AccessPeriod[];
};
export type AllowanceStatus = {
  dailyLimit: number;
  remainingToday: number;
  bonusBalance: number;
  resetsAt: string;
  access: UnlimitedAccess | null;
};
export type SwipeResult = {
  allowance: AllowanceStatus;
  matchId: string | null;
};
export type SwipeRequest = {
  targetId: string;
  kind: SwipeKind;
};
export type IncomingSwipeSummary = {
  count: number;
  hasMore: boolean;
  isUnlocked: boolean;
  previewUrls: string[];
};
export type IncomingSwipe = {
  profile: Profile;
  isTreat: boolean;
  sentAt: string;
};
export type IncomingSwipePage = {
  items: IncomingSwipe[];
  hasMore: boolean;
};
export type ChatMessage = {
  id: string;
  matchId: string;
  sequence: number;
  senderId: string;
  clientId: string;
  body: string;
  sentAt: string;
};
export type PlaceKind = "cafe" | "tea_house" | "other";
export type MeetingPlace = {
  id: string;
  name: string;
  nameJa: string | null;
  kind: PlaceKind;
  lat: number;
  lng: number;
  stationId: string;
  stationName: string;
  walkingMinutes: number;
};
export type Drink = "matcha" | "coffee" | "anything";
export type PlanState =
  "proposed" | "accepted" | "declined" | "cancelled" | "expired";
export type PlanDetails = {
  id: string;
  matchId: string;
  proposerId: string;
  afterSequence: number;
  placeName: string;
  place: MeetingPlace | null;
  startsAt: string;
  drink: Drink;
  state: PlanState;
  createdAt: string;
};
export type MatchDetails = {
  id: string;
  otherUserId: string;
  otherProfile: Profile | null;
  createdAt: string;
  lastActivityAt: string;
  lastMessage: ChatMessage | null;
  unreadCount: number;
  latestPlan: PlanDetails | null;
};
export type MatchPage = {
  matches: MatchDetails[];
  nextCursor: string | null;
};
export type MatchStage = "new" | "conversation";
export type MessagePage = {
  messages: ChatMessage[];
  hasMore: boolean;
};
export type MessageSendRequest = {
  matchId: string;
  body: string;
  clientId: string;
};
export type ReadMarker = {
  sequence: number;
};
export type UnreadTotal = {
  unreadCount: number;
};
export type PlaceSuggestions = {
  nearMe: MeetingPlace[];
  halfway: MeetingPlace[] | null;
  nearOther: MeetingPlace[];
};
export type PlanPage = {
  plans: PlanDetails[];
  hasMore: boolean;
};
export type PlanProposal = {
  placeId?: string | null;
  stationId?: string | null;
  placeText?: string | null;
  startsAt: string;
  drink: Drink;
};
export type UpcomingPlan = {
  plan: PlanDetails;
  otherFirstName: string;
  otherPhoto: ProfilePhoto | null;
};
export type PlanNoticeDetails = {
  planId: string;
  startsAt: string;
};
export type PlanAgenda = {
  upcomingPlans: UpcomingPlan[];
  notices: PlanNoticeDetails[];
};
export type PurchaseVerification = {
  isActive: boolean;
  allowance: AllowanceStatus;
};
export type ProductId =
  "matcha_pack" | "week_unlimited" | "month_unlimited" | "monthly_subscription";
export type PurchaseReceipt = {
  store: StoreName;
  productId: ProductId;
  token: string;
};
export type CodeKind = "coupon" | "referral";
export type CodeOffer = {
  code: string;
  kind: CodeKind;
  matchas: number;
  trialDays: number;
};
export type CodeInput = {
  code: string;
};
export type Coupon = {
  code: string;
  kind: CodeKind;
  matchas: number;
  trialDays: number;
  isClaimable: boolean;
  enteredAt: string;
  claimedAt: string | null;
};
export type CouponList = {
  coupons: Coupon[];
};
export type InviteSummary = {
  code: string;
  url: string;
  completedInviteeCount: number;
  trialDays: number;
};
export type BlockedUser = {
  userId: string;
  firstName: string | null;
  blockedAt: string;
};
export type BlockedUserPage = {
  items: BlockedUser[];
  nextCursor: string | null;
};
export type ReportReason =
  "fake" | "harassment" | "underage" | "spam" | "other";
export type ReportCreate = {
  targetId: string;
  reason: ReportReason;
  note?: string;
  shouldBlock?: boolean;
};
export type PastChat = {
  userId: string;
  firstName: string | null;
  matchedAt: string;
};
export type PastChatPage = {
  items: PastChat[];
  nextCursor: string | null;
};
export type WarningNotice = {
  id: string;
  reason: ReportReason;
  createdAt: string;
};
export const {
  useSendSignInCodeMutation,
  useCreateAppleNonceMutation,
  useRegisterPushTokenMutation,
  useSignOutMutation,
  useSignInWithEmailMutation,
  useSignInWithAppleMutation,
  useGetConfigQuery,
  useGetMeQuery,
  useDeleteAccountMutation,
  useSetBirthDateMutation,
  useUpdatePreferencesMutation,
  useCreateDataExportLinkMutation,
  useUploadPhotoMutation,
  useUpdateProfileMutation,
  useCompleteProfileMutation,
  useGetProfileQuery,
  useListStationsQuery,
  useGetDeckPageMutation,
  useCreateSwipeMutation,
  useUndoPassMutation,
  useGetIncomingSwipeSummaryQuery,
  useListIncomingSwipesQuery,
  useListMatchesQuery,
  useGetMatchQuery,
  useCloseMatchMutation,
  useListMessagesQuery,
  useSendMessageMutation,
  useUpdateReadMarkerMutation,
  useGetUnreadTotalQuery,
  useGetPlaceSuggestionsQuery,
  useSearchPlacesQuery,
  useListPlansQuery,
  useProposePlanMutation,
  useAcceptPlanMutation,
  useDeclinePlanMutation,
  useCancelPlanMutation,
  useGetPlanAgendaQuery,
  useDismissPlanNoticeMutation,
  useGetAllowanceQuery,
  useVerifyPurchaseMutation,
  useCheckCodeMutation,
  useListCouponsQuery,
  useClaimCouponMutation,
  useGetInviteQuery,
  useListBlockedUsersQuery,
  useBlockUserMutation,
  useUnblockUserMutation,
  useCreateReportMutation,
  useListPastChatsQuery,
  useListWarningsQuery,
  useAcknowledgeWarningMutation,
} = injectedRtkApi;
