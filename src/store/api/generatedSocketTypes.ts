// Generated from server/openapi.json by `npm run generate:api`.

export type SocketPayload =
  | AccountUpdateEvent
  | BlockEvent
  | DeckUpdateEvent
  | MatchClosedEvent
  | MatchJoinAck
  | MatchJoinRequest
  | MatchNewEvent
  | MessageNewEvent
  | MessageSendAck
  | PlanNewEvent
  | PlanUpdateEvent
  | SocketCredentials
  | SocketErrorAck;
export type PlaceKind = 'cafe' | 'tea_house' | 'other';
export type Drink = 'matcha' | 'coffee' | 'anything';
export type PlanState = 'proposed' | 'accepted' | 'declined' | 'cancelled' | 'expired';

/**
 * The member's status, warnings or access changed.
 */
export interface AccountUpdateEvent {}
/**
 * The member blocked `user_id`. Only the blocker's devices receive it.
 */
export interface BlockEvent {
  userId: string;
}
/**
 * The member received a treat.
 */
export interface DeckUpdateEvent {}
/**
 * A match accepts no more messages. The event never gives the reason.
 */
export interface MatchClosedEvent {
  matchId: string;
}
export interface MatchJoinAck {
  matchId: string;
}
/**
 * Sent as `match:join`, for a match that was created after the socket connected.
 */
export interface MatchJoinRequest {
  matchId: string;
}
/**
 * A match was created, or is visible again after the other member's reinstatement.
 */
export interface MatchNewEvent {
  matchId: string;
}
/**
 * A message was stored. A resend repeats the event, so a client deduplicates by `sequence`.
 */
export interface MessageNewEvent {
  message: ChatMessage;
}
export interface ChatMessage {
  id: string;
  matchId: string;
  sequence: number;
  senderId: string;
  clientId: string;
  body: string;
  sentAt: string;
}
export interface MessageSendAck {
  message: ChatMessage;
}
export interface PlanNewEvent {
  plan: PlanDetails;
}
export interface PlanDetails {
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
}
/**
 * A place, with the station from which to walk to it.
 */
export interface MeetingPlace {
  id: string;
  name: string;
  nameJa: string | null;
  kind: PlaceKind;
  lat: number;
  lng: number;
  stationId: string;
  stationName: string;
  walkingMinutes: number;
}
export interface PlanUpdateEvent {
  plan: PlanDetails;
}
/**
 * The `auth` value of a connection request.
 */
export interface SocketCredentials {
  token: string;
}
/**
 * Acknowledges a refused `match:join` or `message:send`.
 */
export interface SocketErrorAck {
  error: ErrorBody;
  retryAfterSeconds?: number | null;
}
export interface ErrorBody {
  code: string;
  message: string;
  fields?: {
    [k: string]: string;
  } | null;
}
