import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { AboutScreen } from '@/modules/account/screens/AboutScreen';
import { DeleteAccountScreen } from '@/modules/account/screens/DeleteAccountScreen';
import { AccountRestrictedScreen } from '@/modules/auth/screens/AccountRestrictedScreen';
import { AgeGateScreen } from '@/modules/auth/screens/AgeGateScreen';
import { SignInCodeScreen } from '@/modules/auth/screens/SignInCodeScreen';
import { SignInScreen } from '@/modules/auth/screens/SignInScreen';
import { PaywallScreen } from '@/modules/billing/screens/PaywallScreen';
import { SubscriptionScreen } from '@/modules/billing/screens/SubscriptionScreen';
import { ChatScreen } from '@/modules/chat/screens/ChatScreen';
import { InviteLinkListener } from '@/modules/codes/components/InviteLinkListener';
import { CouponsScreen } from '@/modules/codes/screens/CouponsScreen';
import { InviteScreen } from '@/modules/codes/screens/InviteScreen';
import { IncomingSwipesScreen } from '@/modules/deck/screens/IncomingSwipesScreen';
import { MatchScreen } from '@/modules/deck/screens/MatchScreen';
import { ReminderListener } from '@/modules/plans/components/ReminderListener';
import { EditProfileScreen } from '@/modules/profile/screens/EditProfileScreen';
import { ProfileScreen } from '@/modules/profile/screens/ProfileScreen';
import { ProfileSetupScreen } from '@/modules/profile/screens/ProfileSetupScreen';
import { WarningDialog } from '@/modules/safety/components/WarningDialog';
import { BlockedUsersScreen } from '@/modules/safety/screens/BlockedUsersScreen';
import { PastChatsScreen } from '@/modules/safety/screens/PastChatsScreen';
import { SafetyCentreScreen } from '@/modules/safety/screens/SafetyCentreScreen';
import { AccountLoadingScreen } from '@/modules/shared/screens/AccountLoadingScreen';
import { TutorialScreen } from '@/modules/tutorial/screens/TutorialScreen';
import type { StackParams } from '@/types/navigation';

import { TabNavigator } from './TabNavigator';
import { type AppStage, useAppStage } from './useAppStage';

const Stack = createNativeStackNavigator<StackParams>();

// These are cards that only look like modals: a native modal would cover sheets and toasts.
const SLIDE_UP = { animation: 'slide_from_bottom' } as const;
const FADE = { animation: 'fade' } as const;

const SCREENS_BY_STAGE: Record<AppStage, ReactNode> = {
  tutorial: <Stack.Screen name="Tutorial" component={TutorialScreen} />,
  signedOut: (
    <>
      <Stack.Screen name="SignIn" component={SignInScreen} options={FADE} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
    </>
  ),
  restricted: <Stack.Screen name="AccountRestricted" component={AccountRestrictedScreen} />,
  loading: <Stack.Screen name="AccountLoading" component={AccountLoadingScreen} options={FADE} />,
  ageGate: <Stack.Screen name="AgeGate" component={AgeGateScreen} />,
  setup: <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />,
  member: (
    <>
      <Stack.Screen name="Tabs" component={TabNavigator} options={FADE} />
      <Stack.Screen name="Match" component={MatchScreen} options={FADE} />
      <Stack.Screen name="IncomingSwipes" component={IncomingSwipesScreen} />
      <Stack.Screen name="Chat" component={ChatScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="Paywall" component={PaywallScreen} options={SLIDE_UP} />
      <Stack.Screen name="Subscription" component={SubscriptionScreen} />
      <Stack.Screen name="Coupons" component={CouponsScreen} />
      <Stack.Screen name="Invite" component={InviteScreen} />
      <Stack.Screen name="SafetyCentre" component={SafetyCentreScreen} />
      <Stack.Screen name="PastChats" component={PastChatsScreen} />
      <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </>
  ),
};

export function RootNavigator(): ReactNode {
  const stage = useAppStage();
  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {SCREENS_BY_STAGE[stage]}
      </Stack.Navigator>
      <InviteLinkListener />
      {stage === 'member' && (
        <>
          <ReminderListener />
          <WarningDialog />
        </>
      )}
    </>
  );
}
