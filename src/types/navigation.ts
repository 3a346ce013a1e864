import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Profile } from '@/store/api/generatedApi';

export type TabParams = {
  Deck: undefined;
  Chats: undefined;
  You: undefined;
};

/** Why the Paywall opened, which selects its headline. */
export type PaywallTrigger = 'daily_limit' | 'incoming_swipes' | 'upgrade';

export type StackParams = {
  Tutorial: undefined;
  SignIn: undefined;
  SignInCode: { email: string };
  AccountRestricted: undefined;
  AccountLoading: undefined;
  AgeGate: undefined;
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Match: { matchId: string; profile: Profile };
  IncomingSwipes: undefined;
  Chat: { matchId: string };
  /** `profile` is shown while the current one loads. */
  Profile: { profile: Profile; source: 'deck' | 'incoming_swipes' | 'chat' | 'self' };
  EditProfile: undefined;
  Paywall: { trigger: PaywallTrigger };
  Subscription: undefined;
  Coupons: undefined;
  Invite: undefined;
  SafetyCentre: undefined;
  PastChats: undefined;
  BlockedUsers: undefined;
  DeleteAccount: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
